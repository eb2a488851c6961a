import { useNavigation } from "@react-navigation/native";
import { Button } from "../../ui";
import { callPhone } from "../../../services/device";

/** `step` is one that `agentNextStep` gives, or `tell-desk` where there is no number to call. */
export const NextStepButton = ({ step, visit: { id, deskPhone } }) => {
  const navigation = useNavigation();
  const openForm = (params) => () => navigation.navigate("VisitForm", params);
  const steps = {
    reschedule: { title: "Reschedule", onPress: openForm({ visitId: id }) },
    "book-again": { title: "Book again", onPress: openForm({ again: id }) },
    "tell-desk": {
      title: "Open the visit",
      onPress: () => navigation.popTo("VisitDetail", { visitId: id }),
    },
    "call-desk": { title: "Call the desk", icon: "phone", onPress: () => callPhone(deskPhone) },
  };
  return <Button {...steps[step]} />;
};
