import { useAction } from "../useAction";
import { useEdit } from "../useEdit";
import { useRecord, useResource } from "../useResource";

export const UNITS = {
  path: "/units",
  isWhole: (unit) => "areaSqft" in unit && "projectId" in unit,
};

export const useInventory = (projectId) =>
  useResource(`/projects/${projectId}/inventory`, null, { shows: ["units", "blocks", "bookings"] });

export const useUnit = (id) => useRecord(UNITS, id);

export const useAddUnit = () =>
  useAction(({ projectId }) => `/projects/${projectId}/units`, {
    changes: ["units"],
    what: ({ label }) => `Adding unit ${label}`,
    success: "Unit added",
  });

export const useEditUnit = (unit) =>
  useEdit(`/units/${unit.id}`, {
    changes: ["units", "blocks", "bookings"],
    what: `Saving unit ${unit.label}`,
    success: "Unit saved",
  });

export const useRemoveUnit = (unit) =>
  useAction(`/units/${unit.id}/remove`, {
    changes: ["units"],
    what: `Removing unit ${unit.label}`,
    success: "Unit removed",
  });
