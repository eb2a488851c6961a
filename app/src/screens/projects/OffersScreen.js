import { OfferCard } from "../../components/projects/OfferCard";
import { AddButton, PagedList, Screen } from "../../components/ui";
import { useMe } from "../../hooks";
import { usePublishedList } from "../../hooks/api/publishing";

export const OffersScreen = ({ navigation, route }) => {
  const mayPublish = useMe().may("publish");
  const projectId = route.params?.projectId;
  const offers = usePublishedList("offers", projectId);
  const create = () => navigation.navigate("OfferForm", route.params);

  return (
    <Screen
      title="Offers"
      scroll={false}
      floating={mayPublish && <AddButton label="New offer" onPress={create} />}
    >
      <PagedList
        cards
        query={offers}
        renderItem={(offer) => <OfferCard offer={offer} />}
        empty={{
          icon: "gift",
          title: "No offers just now",
          message: mayPublish
            ? "Publish one, and every approved partner is told."
            : "You will get a notification when there is one.",
        }}
      />
    </Screen>
  );
};
