import { searchTextOf } from "#rules/search";

/** The columns that hold a member's name. */
export const nameColumns = (name) => ({ name, searchName: searchTextOf([name]) });
