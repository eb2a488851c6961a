import { useState } from "react";
import { isOfferValid } from "#rules/publishing";
import { formatDate } from "#rules/time";
import { TakeDownSheet } from "../../components/projects/TakeDownSheet";
import {
  Avatar,
  Button,
  EmptyState,
  QueryState,
  Row,
  Screen,
  StatusChip,
  Text,
} from "../../components/ui";
import { useMe, useNow } from "../../hooks";
import { useOffer } from "../../hooks/api/publishing";

const Offer = ({ offer, navigate }) => {
  const { projectId, projectName, validUntil } = offer;
  const validity = isOfferValid(offer, useNow())
    ? { tone: "success", label: `Valid until ${formatDate(validUntil)}` }
    : { tone: "danger", label: `Ended on ${formatDate(validUntil)}` };
  return (
    <>
      <Avatar icon="gift" tone="success" size={56} />
      <Text variant="title" role="heading" aria-level={2}>
        {offer.title}
      </Text>
      <StatusChip icon="calendar" {...validity} />
      <Text selectable>{offer.body}</Text>
      <Row
        icon="grid"
        title={projectName ?? "All projects"}
        subtitle="Where this offer applies"
        divider={false}
        onPress={() =>
          projectId ? navigate("ProjectDetail", { projectId }) : navigate("Projects")
        }
      />
    </>
  );
};

export const OfferDetailScreen = ({ navigation, route }) => {
  const { offerId } = route.params;
  const mayPublish = useMe().may("publish");
  const [doomed, setDoomed] = useState(null);
  const offer = useOffer(offerId);
  const isGone = offer.error?.status === 404;
  const canTakeDown = mayPublish && offer.data && !isGone;

  return (
    <Screen
      title="Offer"
      footer={
        canTakeDown && (
          <Button variant="danger" title="Take down offer" onPress={() => setDoomed(offer.data)} />
        )
      }
    >
      {isGone ? (
        <EmptyState
          icon="gift"
          tone="neutral"
          title="This offer was taken down"
          action={{ title: "See current offers", onPress: () => navigation.popTo("Offers") }}
        />
      ) : (
        <QueryState query={offer}>
          {(data) => <Offer offer={data} navigate={navigation.navigate} />}
        </QueryState>
      )}
      <TakeDownSheet
        kind="offers"
        record={doomed}
        onClose={() => setDoomed(null)}
        onDone={() => navigation.goBack()}
      />
    </Screen>
  );
};
