import { FirmImportScreen } from "../../screens/invitations/FirmImportScreen";
import { InvitationsScreen } from "../../screens/invitations/InvitationsScreen";

const needs = "inviteFirms";

export default {
  screens: [
    { name: "Invitations", path: "invitations", getComponent: () => InvitationsScreen, needs },
    { name: "FirmImport", path: "invitations/import", getComponent: () => FirmImportScreen, needs },
  ],
};
