import { FirmFacts } from "./FirmFacts";
import { SubmissionHistory } from "./SubmissionHistory";
import { SupportingFiles } from "./SupportingFiles";
import { UnsentDrafts } from "./UnsentDrafts";
import { WithdrawButton } from "./WithdrawButton";
import { Button, Screen, Section } from "../ui";
import { useMe } from "../../hooks";
import { refreshScreens } from "../../services/queryCache";
import { SignOutRow } from "../profile/SignOutRow";

/** The frame of the one screen that an owner has while the firm may not work. */
export const WaitingRoom = ({ title, sent, action, children }) => {
  const { partner } = useMe();
  return (
    <Screen
      title={title}
      subtitle={partner.firmName}
      large={false}
      width="sheet"
      bell
      onRefresh={refreshScreens}
      footer={<Button {...action} />}
    >
      {children}
      <UnsentDrafts />
      {sent && (
        <Section title="What you sent">
          <FirmFacts details={sent} />
          <SupportingFiles files={sent.supportingFiles} />
          {sent.status === "pending" && <WithdrawButton submission={sent} />}
        </Section>
      )}
      <SubmissionHistory partnerId={partner.id} />
      <SignOutRow />
    </Screen>
  );
};
