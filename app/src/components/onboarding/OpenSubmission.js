import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { hasLapsed } from "#rules/partners/expiry";
import { labelsOf } from "#rules/partners/form";
import { SUBMISSION_KINDS } from "#rules/partners/submissions";
import { useNow } from "../../hooks";
import { useDismissRejection } from "../../hooks/api/firms";
import { Banner, Button } from "../ui";
import { lapseOf } from "./firmStatus";
import { RejectionBanner } from "./RejectionBanner";
import { WithdrawButton } from "./WithdrawButton";

const Buttons = ({ edit, children }) => {
  const navigation = useNavigation();
  const onPress = () => navigation.navigate("EditFirm", { purpose: "resubmit" });
  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      <Button small variant="secondary" title={edit} onPress={onPress} />
      {children}
    </View>
  );
};

/** For a working firm's owner: the submission that waits or was rejected, and what to do about it. */
export const OpenSubmission = ({ submission }) => {
  const now = useNow();
  const dismiss = useDismissRejection();
  const changed = labelsOf(submission.changedFields);

  if (submission.status === "rejected") {
    return (
      <RejectionBanner submission={submission}>
        <Buttons edit="Edit and resubmit">
          <Button
            small
            variant="secondary"
            title="Dismiss"
            loading={dismiss.pending}
            onPress={() => dismiss.fire(submission)}
          />
        </Buttons>
      </RejectionBanner>
    );
  }
  const waiting = {
    icon: "clock",
    title: `${SUBMISSION_KINDS[submission.kind]} awaiting approval`,
    message: `${changed && `Changed: ${changed}. `}Until then, the details below apply.`,
  };
  return (
    <Banner {...(hasLapsed(submission, now) ? lapseOf(submission) : waiting)}>
      <Buttons edit="See or edit">
        <WithdrawButton small submission={submission} />
      </Buttons>
    </Banner>
  );
};
