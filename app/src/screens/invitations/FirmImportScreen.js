import { Importer } from "../../components/imports/Importer";

export const FirmImportScreen = ({ navigation }) => (
  <Importer
    many="firms"
    guide="Name the columns Firm and Phone, which is the owner's mobile. Contact name, E-mail, RERA number, RERA expiry and PAN or GSTIN are filled in too, if you have them. No message is sent: tell the firms to sign in with that number."
    onDone={() => navigation.popTo("Invitations")}
  />
);
