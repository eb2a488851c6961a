import { useState } from "react";
import { distinctPhones } from "#rules/phone";
import { PickerSheet } from "../../modals";
import { canPickContact, pickContact } from "../../services/contacts";
import { reportError } from "../../services/crashReports";
import { openSettings } from "../../services/device";
import { Banner, Button } from "../ui";

const DENIED = {
  message: "Allow access to your contacts in Settings, or type the name and number below.",
  action: { title: "Open Settings", onPress: openSettings },
};
const UNREADABLE = { message: "That contact could not be read. Type the name and number below." };
const NO_NUMBER = { message: "That contact has no phone number. Type one below." };

/** Hands `onImport` a contact's `{name, phone}`, asking which number when it has several. */
export const ContactImport = ({ onImport }) => {
  const [picking, setPicking] = useState(false);
  const [problem, setProblem] = useState(null);
  const [choice, setChoice] = useState(null);

  const take = (contact) => {
    if (!contact) return;
    if (contact.denied) return setProblem(DENIED);
    const { name } = contact;
    const phones = distinctPhones(contact.phones.map(({ number }) => number ?? ""));
    if (phones.length > 1) return setChoice({ name, phones });
    if (phones.length === 0) setProblem(NO_NUMBER);
    onImport({ name, phone: phones[0] ?? "" });
  };

  const pick = async () => {
    setProblem(null);
    setPicking(true);
    await pickContact().then(take, (error) => {
      reportError(error);
      setProblem(UNREADABLE);
    });
    setPicking(false);
  };

  if (!canPickContact()) return null;
  return (
    <>
      <Button
        small
        variant="soft"
        icon="book"
        title="Import from contacts"
        loading={picking}
        onPress={pick}
      />
      {problem && <Banner tone="warning" {...problem} />}
      <PickerSheet
        open={choice !== null}
        onClose={() => setChoice(null)}
        title="Which number?"
        options={choice?.phones.map((phone) => ({ value: phone, label: phone }))}
        onPick={({ value }) => onImport({ name: choice.name, phone: value })}
      />
    </>
  );
};
