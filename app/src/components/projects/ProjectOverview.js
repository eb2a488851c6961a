import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { formatPhone } from "#rules/phone";
import { useMe } from "../../hooks";
import { callPhone } from "../../services/device";
import { openInMaps } from "../../services/maps";
import { Details, Row, Section, StatusChip } from "../ui";
import { projectLook } from "./looks";
import { OfferCard } from "./OfferCard";
import { availabilityOf } from "./ProjectCard";
import { ProjectPicture } from "./ProjectPicture";

const OFFERS_SHOWN = 2;

export const ProjectOverview = ({ project, offers }) => {
  const { navigate } = useNavigation();
  const runsDesk = useMe().mayAt("runDesk", project.id);
  const { id: projectId, address, deskPhone } = project;
  const allOffers = { title: "See all", onPress: () => navigate("Offers", { projectId }) };

  return (
    <>
      <ProjectPicture project={project} height={132} className="rounded-[25px]" />
      <Details
        items={[
          {
            label: "Starting price",
            value: formatRupeesShort(project.startingPrice),
            strong: true,
          },
          { label: "Status", value: <StatusChip {...projectLook(project.status)} /> },
          { label: "Units", value: availabilityOf(project) },
          { label: "Commission", value: `${project.commissionRate}% + ${project.taxRate}% tax` },
        ]}
      />
      {(address || deskPhone || runsDesk) && (
        <Section title="At the site">
          <View>
            {address && (
              <Row
                icon="map-pin"
                title="Open in maps"
                subtitle={address}
                onPress={() => openInMaps(address)}
              />
            )}
            {deskPhone && (
              <Row
                icon="phone"
                title="Call the site desk"
                subtitle={formatPhone(deskPhone)}
                onPress={() => callPhone(deskPhone)}
              />
            )}
            {runsDesk && (
              <Row
                icon="calendar"
                title="Visit rules"
                subtitle="Hours, days off and parties per slot"
                onPress={() => navigate("VisitRules", { projectId })}
              />
            )}
          </View>
        </Section>
      )}
      {offers.length > 0 && (
        <Section title="Offers" action={offers.length > OFFERS_SHOWN && allOffers}>
          {offers.slice(0, OFFERS_SHOWN).map((offer) => (
            <OfferCard key={offer.id} offer={offer} />
          ))}
        </Section>
      )}
    </>
  );
};
