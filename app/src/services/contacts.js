import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

export const canPickContact = () => true;

/**
 * Opens the phone's own picker. Gives `{name, phones: [{number}]}`, or `{denied: true}`
 * when only Settings can help, or null when the user backs out.
 */
export const pickContact = async () => {
  const { granted, canAskAgain, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return canAskAgain ? null : { denied: true };

  const contact = await Contact.presentPicker();
  if (!contact) return null;
  try {
    const { fullName, phones } = await contact.getDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
    ]);
    return { name: fullName ?? "", phones: phones ?? [] };
  } catch (error) {
    // With limited access, iOS offers every contact but reads only the shared ones.
    if (accessPrivileges === "limited") return { denied: true };
    throw error;
  }
};
