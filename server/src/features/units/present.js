import { toRupees } from "#rules/money";

export const presentUnit = ({ searchKey, ...unit }) => ({ ...unit, price: toRupees(unit.price) });
