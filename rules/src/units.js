import * as z from "zod";
import {
  amount,
  choice,
  listQuery,
  numberBetween,
  optional,
  reference,
  search,
  text,
  wholeNumberBetween,
} from "./fields.js";
import { soughtWords } from "./search.js";

export const UNIT_STATE_LABELS = { available: "Available", blocked: "Blocked", booked: "Booked" };
export const UNIT_STATES = Object.keys(UNIT_STATE_LABELS);

/** A project's whole inventory travels in one reply, so it is bounded. */
export const MAX_UNITS_IN_PROJECT = 5000;

export const unitSchema = z.object({
  label: text("the unit's label", 24),
  tower: text("the tower", 40),
  floor: wholeNumberBetween("a floor", -10, 200),
  areaSqft: numberBetween("an area in square feet", 10, 1_000_000),
  price: amount("the price"),
});

export const unitListQuery = listQuery({
  projectId: optional(reference("a project")),
  state: optional(choice(UNIT_STATES, "a state")),
  search,
});

// "A-01" and "a 1" are one name, but "1-1" is not "11".
const keyOf = (name, kindOfThing) => {
  const whole = soughtWords(name).join(" ") || name;
  const own = whole.replace(kindOfThing, " ").trim() || whole;
  return own
    .replace(/\d+/g, (digits) => `${digits.replace(/^0+(?=\d)/, "")}.`)
    .replace(/ /g, "")
    .replace(/\.(?!\d)/g, "");
};

const TOWER_WORDS =
  /(^| )(tower|twr|wing|block|blk|building|bldg|टॉवर|टावर|विंग|t(?= ?\d))( no| number)?(?=$|[ \d]|[^s]$)/g;
const UNIT_WORDS = /^(flat|unit|apartment|apt)( no| number)?(?=[ \d])/;

/** What `A`, `a`, `Tower A` and `A Wing` have in common. */
const towerKey = (tower) => keyOf(tower, TOWER_WORDS);

/**
 * What tells a unit from the others in its project. Two towers may each have a 101, and in tower A
 * that is also `A-101`.
 */
export const unitKey = ({ tower, label }) => {
  const [inTower, own] = [towerKey(tower), keyOf(label, UNIT_WORDS)];
  const prefix = /\d$/.test(inTower) ? `${inTower}.` : inTower;
  const repeatsTower = own.startsWith(prefix) && /^\d{3}/.test(own.slice(prefix.length));
  return `${inTower} ${repeatsTower ? own.slice(prefix.length) : own}`;
};

/** Gives a function from any spelling of a tower to the first one that it met, these units' first. */
export const towerSpeller = (units) => {
  const [firstOfKey, known] = [new Map(), new Map()];
  const spell = (tower) => {
    if (!known.has(tower)) {
      const key = towerKey(tower);
      if (!firstOfKey.has(key)) firstOfKey.set(key, tower);
      known.set(tower, firstOfKey.get(key));
    }
    return known.get(tower);
  };
  for (const { tower } of units) spell(tower);
  return spell;
};

/** The groups of units that are one flat, entered more than once. */
export const findTwins = (units) => {
  const groups = new Map();
  for (const unit of units) {
    const key = unitKey(unit);
    groups.set(key, [...(groups.get(key) ?? []), unit]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
};

/** `Tower A` from `A`; a tower with a name of its own keeps it. */
export const formatTower = (tower) =>
  /^([a-z]|[a-z]?\d+)$/i.test(tower) ? `Tower ${tower}` : tower;

/** `A-101, Tower A` */
export const formatUnit = ({ label, tower }) => `${label}, ${formatTower(tower)}`;

/** The same, from a block, booking or invoice. */
export const formatUnitOf = ({ unitLabel, tower }) => formatUnit({ label: unitLabel, tower });

export const formatFloor = (floor) => {
  if (floor === 0) return "Ground floor";
  return floor < 0 ? `Basement ${-floor}` : `Floor ${floor}`;
};

// In an inventory a unit is a bare list in this order, which halves the reply's size.
export const packUnit = ({ id, label, areaSqft, price, state }) => [
  id,
  label,
  areaSqft,
  price,
  state,
];

/** The units of an inventory's `{tower, floor, units}`, as records. */
export const unpackFloor = ({ tower, floor, units }) =>
  units.map(([id, label, areaSqft, price, state]) => ({
    id,
    label,
    tower,
    floor,
    areaSqft,
    price,
    state,
  }));
