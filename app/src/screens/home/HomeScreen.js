import { Brand } from "../../components/home/Brand";
import { MonthFigures } from "../../components/home/MonthFigures";
import { NextVisits } from "../../components/home/NextVisits";
import { SetupSteps } from "../../components/home/SetupSteps";
import { WaitingQueues } from "../../components/home/WaitingQueues";
import { ExpiryWarning } from "../../components/onboarding/ExpiryWarning";
import { OfferCard } from "../../components/projects/OfferCard";
import { QueryState, Screen, Section } from "../../components/ui";
import { useMe } from "../../hooks";
import { useHome } from "../../hooks/api/home";

export const HomeScreen = ({ navigation }) => {
  const { member, partner, may } = useMe();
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
      <Brand />
      <ExpiryWarning />
      <QueryState query={home}>
        {({ month, waiting, visits, offer, setup }) => (
          <>
            {setup && <SetupSteps setup={setup} />}
            {waiting && <WaitingQueues waiting={waiting} />}
            {may("bookVisits") && <NextVisits visits={visits} />}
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
