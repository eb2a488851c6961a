import { matchesSearch } from "#rules/search";
import { plainText } from "#rules/text";
import { HOUR } from "#rules/time";
import { savedRecord } from "../../services/savedRecords";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useEdit } from "../useEdit";
import { usePagedResource, useRecord } from "../useResource";

export const PROJECTS = {
  path: "/projects",
  isWhole: (project) => "commissionRate" in project && "startingPrice" in project,
  matches: ({ name, city }, { search }) => matchesSearch(search, { names: [name, city] }),
  order: () => orderBy([({ name, city }) => plainText(`${name} ${city}`), "id"], 1),
};

export const useProjectList = () => usePagedResource(PROJECTS.path);

/** Keeps the projects on the phone, so that a lead added offline can be given one. */
export const useKeepProjects = () =>
  usePagedResource(PROJECTS.path, {}, { refetchInterval: false, staleTime: HOUR });

export const useProject = (id, options) => useRecord(PROJECTS, id, options);

export const savedProjectName = (id) => savedRecord(PROJECTS, id)?.name ?? "Another project";

export const useCreateProject = () =>
  useAction(PROJECTS.path, {
    changes: ["projects"],
    resource: PROJECTS,
    what: ({ name }) => `Creating ${name}`,
    success: "Project created",
  });

export const useEditProject = (project) =>
  useEdit(`/projects/${project.id}`, {
    // Its name, address and rates show on visits and on bookings that wait.
    changes: ["projects", "visits", "bookings"],
    what: `Saving ${project.name}`,
    success: "Project saved",
  });
