import { PROJECTS } from "../../hooks/api/projects";

/** The props with which a PickerField or PickerSheet offers the projects. */
export const PROJECT_CHOICES = {
  source: {
    resource: PROJECTS,
    toOption: ({ id, name, city }) => ({ value: id, label: name, description: city }),
  },
  searchable: false,
  empty: { icon: "grid", title: "No projects yet" },
};
