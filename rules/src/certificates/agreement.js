// OCR looks at a value several times, each time shown it differently. A look is `{value, weakest}`:
// what it read, or null, and its confidence out of 100 in the weakest character.

const SURE = 90;

/** The value that the looks so far settle on, or null while they leave a doubt. */
export const agreedValue = (looks) => {
  const backing = (value) => looks.filter((look) => look.value === value);
  const values = [...new Set(looks.map(({ value }) => value).filter(Boolean))];
  const [leader, rival] = values.sort((a, b) => backing(b).length - backing(a).length);
  if (!leader) return null;
  const sure = backing(leader).filter(({ weakest }) => weakest >= SURE).length;
  const lead = backing(leader).length - (rival ? backing(rival).length : 0);
  return (sure >= 2 && lead >= 2) || lead >= 3 ? leader : null;
};
