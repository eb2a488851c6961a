// The Contact Picker API, which Chrome on Android has. It needs no permission.
export const canPickContact = () => Boolean(navigator.contacts);

export const pickContact = async () => {
  const [contact] = await navigator.contacts.select(["name", "tel"]);
  if (!contact) return null;
  return { name: contact.name[0] ?? "", phones: contact.tel.map((number) => ({ number })) };
};
