import { useState } from "react";
import { formatPhone } from "#rules/phone";
import { countOf } from "#rules/text";
import { PersonHeading } from "../../components/PersonHeading";
import { MemberChip } from "../../components/team/MemberRow";
import { ReassignSheets } from "../../components/team/ReassignSheets";
import { Banner, Button, Card, Details, QueryState, Screen } from "../../components/ui";
import { useDeactivateMember, useMember, useReactivateMember } from "../../hooks/api/team";
import { ConfirmSheet } from "../../modals";

const Member = ({ member }) => {
  const { name, active, openLeads } = member;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const deactivate = useDeactivateMember();
  const reactivate = useReactivateMember();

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

const TeamMemberScreen = ({ route }) => {
  const query = useMember(route.params.memberId);
  return (
    <Screen title="Team member" width="narrow" onRefresh={query.refetch}>
      <QueryState query={query}>{(member) => <Member member={member} />}</QueryState>
    </Screen>
  );
};

export default TeamMemberScreen;
