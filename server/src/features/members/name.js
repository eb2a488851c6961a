import { foldForSearch } from "#rules/text";

/** The columns that hold a member's name. */
export const nameColumns = (name) => ({ name, searchName: foldForSearch(name) });
