import FirmImportScreen from "../../screens/invitations/FirmImportScreen";
import InvitationsScreen from "../../screens/invitations/InvitationsScreen";

const needs = "inviteFirms";

export default {
  screens: [
    { name: "Invitations", path: "invitations", component: InvitationsScreen, needs },
    { name: "FirmImport", path: "invitations/import", component: FirmImportScreen, needs },
  ],
};
