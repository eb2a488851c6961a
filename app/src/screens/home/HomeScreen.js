import { MonthFigures } from "../../components/home/MonthFigures";
import { NextVisits } from "../../components/home/NextVisits";
import { WaitingQueues } from "../../components/home/WaitingQueues";
import { ExpiryWarning } from "../../components/onboarding/ExpiryWarning";
import { OfferCard } from "../../components/projects/OfferCard";
import { QueryState, Screen, Section } from "../../components/ui";
import { useMe } from "../../hooks";
import { useHome } from "../../hooks/api/home";

const HomeScreen = ({ navigation }) => {
  const { member, partner } = useMe();
  const home = useHome();
  const allOffers = {
    title: "See all",
    label: "See all offers",
    onPress: () => navigation.navigate("Offers"),
  };

  return (
    <Screen
      title="Home"
      subtitle={[member.name, partner?.firmName].filter(Boolean).join(" · ")}
      onRefresh={home.refetch}
    >
      <ExpiryWarning />
      <QueryState query={home}>
        {({ month, waiting, visits, offer }) => (
          <>
            {waiting && <WaitingQueues waiting={waiting} />}
            <NextVisits visits={visits} />
            {month && <MonthFigures month={month} />}
            {offer && (
              <Section title="Latest offer" action={allOffers}>
                <OfferCard offer={offer} />
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default HomeScreen;
