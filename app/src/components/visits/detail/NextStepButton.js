import { useNavigation } from "@react-navigation/native";
import { Button } from "../../ui";
import { callPhone } from "../../../services/device";

/** `step` is one that `agentNextStep` gives. */
export const NextStepButton = ({ step, visit: { id, leadId, projectId, deskPhone } }) => {
  const navigation = useNavigation();
  const openForm = (params) => () => navigation.navigate("VisitForm", params);
  const steps = {
    reschedule: { title: "Reschedule", onPress: openForm({ visitId: id }) },
    "book-again": { title: "Book again", onPress: openForm({ leadId, projectId }) },
    "call-desk": { title: "Call the desk", icon: "phone", onPress: () => callPhone(deskPhone) },
  };
  return <Button {...steps[step]} />;
};
