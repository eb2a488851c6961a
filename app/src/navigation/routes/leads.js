import { LeadSender } from "../../components/leads/LeadSender";
import { AT_WORK, OWNER, PARTNERS } from "../../constants/standings";
import LeadDetailScreen from "../../screens/leads/LeadDetailScreen";
import LeadFormScreen from "../../screens/leads/LeadFormScreen";
import LeadImportScreen from "../../screens/leads/LeadImportScreen";
import LeadsScreen from "../../screens/leads/LeadsScreen";
import QueuedLeadScreen from "../../screens/leads/QueuedLeadScreen";
import TeamMemberScreen from "../../screens/team/TeamMemberScreen";
import TeamScreen from "../../screens/team/TeamScreen";

export default {
  tabs: [{ name: "Leads", component: LeadsScreen }],
  screens: [
    { name: "LeadForm", path: "lead-form", component: LeadFormScreen, standings: PARTNERS },
    { name: "LeadImport", path: "lead-import", component: LeadImportScreen, needs: "sell" },
    { name: "LeadDetail", path: "leads/:leadId", component: LeadDetailScreen, standings: AT_WORK },
    {
      name: "QueuedLead",
      path: "queued-leads/:queuedId",
      component: QueuedLeadScreen,
      standings: PARTNERS,
    },
    { name: "Team", path: "team", component: TeamScreen, standings: OWNER },
    { name: "TeamMember", path: "team/:memberId", component: TeamMemberScreen, standings: OWNER },
  ],
  workers: [{ key: "lead-queue", component: LeadSender, standings: PARTNERS }],
};
