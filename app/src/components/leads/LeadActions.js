import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { assignProblem, isOpenLead } from "#rules/leads";
import { useQuestion } from "../../hooks";
import { useAssignLeads, useReopenLead } from "../../hooks/api/leads";
import { PickerSheet } from "../../modals";
import { PROJECT_CHOICES } from "../projects/projectChoices";
import { ACTIVE_MEMBERS } from "../team/memberChoices";
import { Button } from "../ui";
import { StatusSheet } from "./StatusSheet";

/** With no handlers the buttons are off, as for a lead that has not been sent. */
export const ActionButtons = ({ onChangeStatus, onBlock, onBook }) => (
  <View className="flex-row flex-wrap gap-2">
    {[
      ["Change status", "trending-up", onChangeStatus, "w-full"],
      ["Block unit", "lock", onBlock, "grow"],
      ["Mark booked", "key", onBook, "grow"],
    ].map(([title, icon, onPress, className]) => (
      <Button
        key={title}
        small
        variant="soft"
        disabled={!onPress}
        {...{ title, icon, onPress, className }}
      />
    ))}
  </View>
);

export const LeadActions = ({ lead }) => {
  const navigation = useNavigation();
  const question = useQuestion(lead);
  const { asking, ask, close } = question;
  const isOpen = isOpenLead(lead.status);
  const chooseUnit = (projectId) =>
    navigation.navigate("ProjectDetail", { projectId, leadId: lead.id, section: "units" });

  return (
    <>
      {isOpen && (
        <ActionButtons
          onChangeStatus={() => ask("status")}
          onBlock={() => (lead.projectId ? chooseUnit(lead.projectId) : ask("project"))}
          onBook={() => navigation.navigate("BookingForm", { leadId: lead.id })}
        />
      )}
      <StatusSheet question={question} />
      <PickerSheet
        open={asking === "project"}
        onClose={close}
        title="Block a unit in"
        onPick={({ value }) => chooseUnit(value)}
        {...PROJECT_CHOICES}
      />
    </>
  );
};

/** Nobody is working a lead whose member has left, so the owner is asked who takes it. */
const TakeOverButton = ({ lead }) => {
  const [picking, setPicking] = useState(false);
  const [assign, reopen] = [useAssignLeads(), useReopenLead()];
  const isLost = lead.status === "lost";
  const give = ({ value: toMemberId }) =>
    isLost
      ? reopen.fire({ seen: lead, toMemberId })
      : assign.fire({ leadIds: [lead.id], toMemberId });
  return (
    <>
      <Button
        icon="user-check"
        title={isLost ? "Reopen and assign" : "Assign lead"}
        loading={assign.pending || reopen.pending}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={`${lead.ownerName} has left. Who takes this lead?`}
        onPick={give}
        {...ACTIVE_MEMBERS}
      />
    </>
  );
};

export const MainLeadAction = ({ lead }) => {
  const navigation = useNavigation();
  const reopen = useReopenLead();
  if (lead.ownerIsActive === false && !assignProblem(lead)) return <TakeOverButton lead={lead} />;
  if (lead.status === "lost") {
    return (
      <Button
        title="Reopen lead"
        loading={reopen.pending}
        onPress={() => reopen.fire({ seen: lead })}
      />
    );
  }
  const params = { leadId: lead.id, ...(lead.projectId && { projectId: lead.projectId }) };
  return (
    <Button
      icon="calendar"
      title="Schedule visit"
      onPress={() => navigation.navigate("VisitForm", params)}
    />
  );
};
