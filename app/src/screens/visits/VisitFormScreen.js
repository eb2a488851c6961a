import { RequestForm } from "../../components/visits/form/RequestForm";
import { RescheduleForm } from "../../components/visits/form/RescheduleForm";

/** Moves the visit `visitId`, or else requests one, starting from a `leadId` and `projectId`. */
export const VisitFormScreen = ({ route }) => {
  const { visitId, leadId, projectId } = route.params ?? {};
  return visitId ? (
    <RescheduleForm key={visitId} visitId={visitId} />
  ) : (
    <RequestForm key={leadId} leadId={leadId} projectId={projectId} />
  );
};
