/** Names a form by its screen and params, so that each booking's invoice is a form of its own. */
export const formKeyOf = ({ name, params } = {}) => {
  const given = Object.entries(params ?? {}).filter(([, value]) => value != null);
  return [name, ...given.map((entry) => entry.join("=")).sort()].join(" ");
};
