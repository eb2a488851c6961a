// OCR looks at a value several times, each time shown it differently. A look is `{value, weakest}`:
// what it read, or null, and its confidence out of 100 in the weakest character.
import { mayBeReadAs } from "./slips.js";

const SURE = 90;

// "Pvt. Ltd." and "pvt Ltd" agree.
const keyOf = (value) => value.replaceAll(".", "").toLowerCase();

/** The value that the looks so far settle on, or null while they leave a doubt. */
export const agreedValue = (looks) => {
  const backing = (value) =>
    looks.filter((look) => look.value && keyOf(look.value) === keyOf(value));
  const values = looks
    .map(({ value }) => value)
    .filter((value, at) => value && backing(value)[0] === looks[at]);
  const [leader, rival] = values.sort((a, b) => backing(b).length - backing(a).length);
  if (!leader) return null;
  const sure = backing(leader).filter(({ weakest }) => weakest >= SURE).length;
  const lead = backing(leader).length - (rival ? backing(rival).length : 0);
  return (sure >= 2 && !rival) || lead >= (sure > 0 ? 3 : 4) ? leader : null;
};

// A long number is seldom seen whole, so each part between its slashes and hyphens is compared.
const mendsAPart = (rival, leader) => {
  const [own, others] = [leader, rival].map((number) => number.split(/[/-]/));
  return own.some((part, at) => others[at] && others[at] !== part && mayBeReadAs(others[at], part));
};

const OF_A_NUMBER = { lead: 4, fairlySure: 85, looksAtAnI: 7 };

/**
 * The same for a registration number, whose looks often slip alike. A look that is a usual slip of
 * a number counts for it, so two looks that saw a slash outweigh any that saw an I in its place,
 * and one is enough to withhold the number.
 */
export const agreedNumber = (looks) => {
  const values = looks.map(({ value }) => value).filter(Boolean);
  const sightingsOf = (value) => values.filter((seen) => seen === value).length;
  const backingOf = (value) => values.filter((seen) => mayBeReadAs(value, seen)).length;
  const [leader] = values
    .filter((value) => sightingsOf(value) >= 2)
    .sort((a, b) => backingOf(b) - backingOf(a));
  if (!leader) return null;

  const rivals = values.filter((value) => !mayBeReadAs(leader, value));
  const doubts = [
    backingOf(leader) - Math.max(0, ...rivals.map(sightingsOf)) < OF_A_NUMBER.lead,
    !looks.some(({ value, weakest }) => value === leader && weakest >= OF_A_NUMBER.fairlySure),
    rivals.some((rival) => mayBeReadAs(rival, leader) || mendsAPart(rival, leader)),
    // Among digits, such a letter is most likely one more.
    /\d[BCDEGOSZ]\d/.test(leader),
    // Among slashes, an I may be one more, and before a digit it most likely is.
    leader.includes("/") &&
      leader.includes("I") &&
      (looks.length < OF_A_NUMBER.looksAtAnI || /I\d/.test(leader)),
  ];
  return doubts.includes(true) ? null : leader;
};
