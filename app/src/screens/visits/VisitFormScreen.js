import { QueryState, Screen } from "../../components/ui";
import { RequestForm, TITLE } from "../../components/visits/form/RequestForm";
import { RescheduleForm } from "../../components/visits/form/RescheduleForm";
import { useVisit } from "../../hooks/api/visits";

const FormFromVisit = ({ visitId, sameDay }) => {
  const query = useVisit(visitId);
  if (!query.data) {
    return (
      <Screen title={TITLE}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const { leadId, projectId, attendees, note } = query.data;
  return sameDay ? (
    <RequestForm leadId={leadId} kept={{ attendees }} after={query.data} />
  ) : (
    <RequestForm {...{ leadId, projectId }} kept={{ attendees, note: note ?? "" }} />
  );
};

/**
 * Moves the visit `visitId`, or else requests one: a visit `again`, another project `after` one on
 * the same day, or a new one, starting from a `leadId` and `projectId`.
 */
export const VisitFormScreen = ({ route }) => {
  const { visitId, again, after, leadId, projectId } = route.params ?? {};
  const earlier = again ?? after;
  if (visitId) return <RescheduleForm key={visitId} visitId={visitId} />;
  if (earlier) return <FormFromVisit key={earlier} visitId={earlier} sameDay={Boolean(after)} />;
  return <RequestForm key={leadId} leadId={leadId} projectId={projectId} />;
};
