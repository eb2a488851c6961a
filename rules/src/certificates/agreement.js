// OCR looks at a value several times, each time shown it differently. A look is `{value, weakest}`:
// what it read, or null, and its confidence out of 100 in the weakest character.

const SURE = 90;
// After a letter, OCR leans to reading a 5 as an S and an 8 as a B, and is sure of it.
const MAY_BE_A_DIGIT = /[SB]\d/;

// "Pvt. Ltd." and "Pvt Ltd" agree.
const keyOf = (value) => value.replaceAll(".", "");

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
  if (MAY_BE_A_DIGIT.test(leader)) return lead >= 5 ? leader : null;
  return (sure >= 2 && lead >= 2) || lead >= (sure > 0 ? 3 : 4) ? leader : null;
};
