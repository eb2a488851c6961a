import { useBlockList } from "./api/blocks";
import { useLead } from "./api/leads";
import { useProject } from "./api/projects";
import { usePublishedList } from "./api/publishing";
import { useInventory } from "./api/units";
import { useMe } from "./useMe";

/** All of a project's screen, asked for together, so that every section is then there offline. */
export const useProjectScreen = ({ projectId, leadId }) => ({
  project: useProject(projectId),
  inventory: useInventory(projectId),
  blocks: useBlockList({ status: "active" }, { enabled: !useMe().isStaff }),
  lead: useLead(leadId, { refetchInterval: false }),
  offers: usePublishedList("offers", projectId),
  collaterals: usePublishedList("collaterals", projectId),
  updates: usePublishedList("project-updates", projectId),
});
