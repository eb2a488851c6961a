import { useState } from "react";
import { renameProblem, undoInvitationProblem } from "#rules/members";
import { formatPhone } from "#rules/phone";
import { countOf } from "#rules/text";
import { PersonHeading } from "../../components/PersonHeading";
import { EditMemberSheet } from "../../components/team/EditMemberSheet";
import { MemberChip } from "../../components/team/MemberRow";
import { ReassignSheets } from "../../components/team/ReassignSheets";
import { Banner, Button, Card, Details, QueryState, Screen } from "../../components/ui";
import {
  useDeactivateMember,
  useMember,
  useReactivateMember,
  useWithdrawMember,
} from "../../hooks/api/team";
import { ConfirmSheet } from "../../modals";

const Member = ({ member, onWithdrawn }) => {
  const { name, active, openLeads } = member;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const deactivate = useDeactivateMember();
  const reactivate = useReactivateMember();
  const withdraw = useWithdrawMember();

  return (
    <>
      <PersonHeading person={member} chip={<MemberChip member={member} />} />
      {!active && openLeads > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(openLeads, "open lead")} to reassign`}
          message="Until then, news of their visits and blocks comes to you."
        />
      )}
      <Card padded={false} className="px-4 py-1">
        <Details
          items={[
            { label: "Mobile number", value: formatPhone(member.phone) },
            { label: "Open leads", value: String(openLeads) },
          ]}
        />
      </Card>
      {openLeads > 0 && (
        <Button
          variant={active ? "soft" : "primary"}
          title="Reassign open leads"
          onPress={() => setSheet("reassign")}
        />
      )}
      {!renameProblem(member) && (
        <Button variant="secondary" title="Edit member" onPress={() => setSheet("edit")} />
      )}
      {!undoInvitationProblem(member) && (
        <Button variant="danger" title="Withdraw invitation" onPress={() => setSheet("withdraw")} />
      )}
      {active && member.role !== "owner" && (
        <Button variant="danger" title="Deactivate member" onPress={() => setSheet("deactivate")} />
      )}
      {!active && !member.releasedAt && (
        <Button
          variant="secondary"
          title="Reactivate member"
          loading={reactivate.pending}
          onPress={() => reactivate.fire({ seen: member })}
        />
      )}
      <EditMemberSheet member={member} open={sheet === "edit"} onClose={close} />
      <ConfirmSheet
        open={sheet === "withdraw"}
        onClose={close}
        title={`Withdraw ${name}'s invitation?`}
        message="They leave your team, and their number is free to join another firm."
        confirmLabel="Withdraw"
        danger
        onConfirm={() => withdraw.run({ seen: member }).then(onWithdrawn)}
      />
      <ReassignSheets member={member} open={sheet === "reassign"} onClose={close} />
      <ConfirmSheet
        open={sheet === "deactivate"}
        onClose={close}
        title={`Deactivate ${name}?`}
        message="They are shut out at once. Their leads stay with your firm, and you can reactivate them later."
        confirmLabel="Deactivate"
        danger
        onConfirm={() => deactivate.run({ seen: member })}
      />
    </>
  );
};

export const TeamMemberScreen = ({ navigation, route }) => {
  const query = useMember(route.params.memberId);
  return (
    <Screen title="Team member" width="narrow" onRefresh={query.refetch}>
      <QueryState query={query}>
        {(member) => <Member member={member} onWithdrawn={() => navigation.popTo("Team")} />}
      </QueryState>
    </Screen>
  );
};
