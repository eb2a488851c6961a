import { LeadSender } from "../../components/leads/LeadSender";
import { LeadsPrefetcher } from "../../components/leads/LeadsPrefetcher";
import { LeadDetailScreen } from "../../screens/leads/LeadDetailScreen";
import { LeadFormScreen } from "../../screens/leads/LeadFormScreen";
import { LeadImportScreen } from "../../screens/leads/LeadImportScreen";
import { LeadsScreen } from "../../screens/leads/LeadsScreen";
import { QueuedLeadScreen } from "../../screens/leads/QueuedLeadScreen";
import { TeamMemberScreen } from "../../screens/team/TeamMemberScreen";
import { TeamScreen } from "../../screens/team/TeamScreen";

export default {
  tabs: [{ name: "Leads", getComponent: () => LeadsScreen }],
  screens: [
    { name: "LeadForm", path: "lead-form", getComponent: () => LeadFormScreen, needs: "sell" },
    {
      name: "LeadImport",
      path: "lead-import",
      getComponent: () => LeadImportScreen,
      needs: "sell",
    },
    {
      name: "LeadDetail",
      path: "leads/:leadId",
      getComponent: () => LeadDetailScreen,
      needs: "seeLeads",
    },
    {
      name: "QueuedLead",
      path: "queued-leads/:queuedId",
      getComponent: () => QueuedLeadScreen,
      needs: "sell",
    },
    { name: "Team", path: "team", getComponent: () => TeamScreen, needs: "runFirm" },
    {
      name: "TeamMember",
      path: "team/:memberId",
      getComponent: () => TeamMemberScreen,
      needs: "runFirm",
    },
  ],
  workers: [
    { key: "lead-queue", component: LeadSender, needs: "sell" },
    { key: "first-leads", component: LeadsPrefetcher, needs: "sell" },
  ],
};
