import { agentNextStep } from "#rules/visits/actions";
import { StaffActions } from "../../components/desk/StaffActions";
import { QueryState, Screen } from "../../components/ui";
import { AnotherProjectButton } from "../../components/visits/detail/AnotherProjectButton";
import { VisitOutcome } from "../../components/visits/detail/VisitOutcome";
import { useMe, useNow } from "../../hooks";
import { useVisit } from "../../hooks/api/visits";
import { AgentChanges, TooLateNotice } from "../../components/visits/detail/AgentActions";
import { GiveHeadsUp } from "../../components/visits/detail/GiveHeadsUp";
import { NextStepButton } from "../../components/visits/detail/NextStepButton";
import { Shortcuts } from "../../components/visits/detail/Shortcuts";
import { VisitFacts } from "../../components/visits/detail/VisitFacts";
import { VisitHistory } from "../../components/visits/detail/VisitHistory";
import { VisitPass } from "../../components/visits/detail/VisitPass";

export const VisitDetailScreen = ({ route }) => {
  const query = useVisit(route.params.visitId);
  const { isStaff, mayAt } = useMe();
  const now = useNow();
  const visit = query.error?.isRefusal ? undefined : query.data;
  const shown = { visit, now };
  const step = visit && !isStaff && agentNextStep(visit, now);

  return (
    <Screen
      title="Site visit"
      subtitle={visit?.leadName}
      onRefresh={query.refetch}
      footer={step && <NextStepButton step={step} visit={visit} />}
    >
      <QueryState query={{ ...query, data: visit }}>
        {() => (
          <>
            <VisitPass {...shown} />
            <VisitOutcome visit={visit} />
            {mayAt("runDesk", visit.projectId) && <StaffActions visit={visit} />}
            {!isStaff && <TooLateNotice {...shown} />}
            {!isStaff && <Shortcuts {...shown} />}
            {!isStaff && <GiveHeadsUp {...shown} />}
            {!isStaff && <AnotherProjectButton {...shown} />}
            <VisitFacts {...shown} />
            {!isStaff && <AgentChanges {...shown} />}
            <VisitHistory history={visit.history} failed={query.isError} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
