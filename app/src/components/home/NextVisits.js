import { useNavigation } from "@react-navigation/native";
import { useMe } from "../../hooks";
import { useNextVisits } from "../../hooks/api/home";
import { Button, Card, IndiaTimeNote, Section, Text } from "../ui";
import { VisitCard } from "../visits/VisitCard";

export const NextVisits = ({ visits: listed }) => {
  const visits = useNextVisits(listed);
  const navigation = useNavigation();
  const { isStaff } = useMe();
  const list = isStaff ? ["Desk"] : ["Leads", { section: "visits" }];

  return (
    <Section
      title="Next visits"
      action={{
        title: "See all",
        label: "See all visits",
        onPress: () => navigation.navigate(...list),
      }}
    >
      {visits.map((visit) => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
      {visits.length > 0 ? (
        <IndiaTimeNote />
      ) : (
        <Card className="items-center gap-3">
          <Text tone="muted">No visits are coming up.</Text>
          {!isStaff && (
            <Button
              small
              variant="soft"
              icon="calendar"
              title="Schedule a visit"
              onPress={() => navigation.navigate("VisitForm")}
            />
          )}
        </Card>
      )}
    </Section>
  );
};
