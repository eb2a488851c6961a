import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useEdit } from "../useEdit";
import { usePagedResource, useRecord } from "../useResource";

const STAFF = { path: "/staff", isWhole: (person) => "duties" in person };
const CHANGES = ["staff", "me", "home"];

export const useStaffList = () => usePagedResource(STAFF.path);

export const useStaffMember = (id) => useRecord(STAFF, id);

export const useAddStaff = () =>
  useAction(STAFF.path, {
    changes: CHANGES,
    resource: STAFF,
    what: ({ name }) => `Adding ${name}`,
    success: ({ name }) => `${name} can now sign in`,
  });

export const useEditStaff = ({ id, name }) =>
  useEdit(`${STAFF.path}/${id}`, { changes: CHANGES, what: `Saving ${name}`, success: "Saved" });

export const useRemoveStaff = () =>
  useDecision(({ id }) => `${STAFF.path}/${id}/remove`, {
    changes: CHANGES,
    what: ({ name }) => `Removing ${name}`,
    success: ({ name }) => `${name} is no longer staff`,
  });
