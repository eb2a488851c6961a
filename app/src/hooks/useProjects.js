import { useMe } from "./useMe";
import { cachedRow, usePagedResource, useResource } from "./useResource";

// What staff publish comes with a notice, and a notice refreshes the screen.
const NOT_POLLED = { refetchInterval: false };

/** A project, or nothing while there is no id. */
export const useProject = (projectId, options) =>
  useResource(projectId ? `/projects/${projectId}` : null, null, {
    placeholderData: () => cachedRow("/projects", projectId),
    ...options,
  });

/** All of a project's screen, asked for together, so that every section is then there offline. */
export const useProjectScreen = ({ projectId, leadId }) => {
  const { isStaff } = useMe();
  return {
    project: useProject(projectId),
    inventory: useResource(`/projects/${projectId}/inventory`),
    blocks: usePagedResource(isStaff ? null : "/blocks", { status: "active" }),
    lead: useResource(leadId ? `/leads/${leadId}` : null, null, NOT_POLLED),
    offers: usePagedResource("/offers", { projectId }, NOT_POLLED),
    collaterals: usePagedResource("/collaterals", { projectId }, NOT_POLLED),
    updates: usePagedResource("/project-updates", { projectId }, NOT_POLLED),
  };
};
