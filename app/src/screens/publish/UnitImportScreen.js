import { useState } from "react";
import { Importer } from "../../components/imports/Importer";
import { ProjectPicker } from "../../components/projects/StaffForm";

export const UnitImportScreen = ({ navigation, route }) => {
  const [projectId, setProjectId] = useState(route.params?.projectId ?? null);
  return (
    <Importer
      many="units"
      guide="Name the columns Label, Tower, Floor, Area and Price, in any order. Area is in square feet and Price in rupees. If any row has a fault, no unit is added."
      fields={{ projectId }}
      missing={!projectId && "Choose the project, to check this file against it."}
      onDone={() => navigation.popTo("ProjectDetail", { projectId, section: "units" })}
    >
      <ProjectPicker value={projectId} onChange={setProjectId} />
    </Importer>
  );
};
