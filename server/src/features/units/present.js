import { toRupees } from "#rules/money";

export const presentUnit = ({ searchText, ...unit }) => ({ ...unit, price: toRupees(unit.price) });
