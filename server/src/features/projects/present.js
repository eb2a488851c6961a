import { toRupees } from "#rules/money";

export const presentProject = ({ searchKey, searchText, ...row }) => ({
  ...row,
  startingPrice: toRupees(row.startingPrice),
  visitRules: JSON.parse(row.visitRules),
});
