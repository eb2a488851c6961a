import { useState } from "react";
import { Importer } from "../../components/imports/Importer";
import { HolderPicker } from "../../components/team/HolderPicker";
import { useMe } from "../../hooks";

export const LeadImportScreen = ({ navigation }) => {
  const [toMemberId, setToMemberId] = useState(null);
  const { may } = useMe();
  return (
    <Importer
      many="leads"
      guide="Name the columns Name and Phone. E-mail, Project, Budget and Notes are read too, if you have them. Each lead starts as New, and a number that your firm already has is skipped."
      fields={{ toMemberId }}
      onDone={() => navigation.navigate("Leads", { section: "leads" })}
    >
      {may("runFirm") && <HolderPicker value={toMemberId} onChange={setToMemberId} />}
    </Importer>
  );
};
