import { toRupees } from "#rules/money";

export const presentUnit = (unit) => ({ ...unit, price: toRupees(unit.price) });
