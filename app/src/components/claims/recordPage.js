import { formatPhone } from "#rules/phone";
import { formatArrival } from "#rules/visits/claims";
import { buyerNameIn, describeEntry, describeStanding } from "#rules/visits/record-wording";

const ROWS_ON_A_SHEET = 18;
// These settle nothing, so they are what gives way when a record would not fit on one sheet.
const MINOR_KINDS = ["reschedule", "cancellation", "no_show"];

const lines = (...texts) => texts.filter(Boolean).join("\n");

const rowOf = (entry) => {
  const { when, firm, what, isLate } = describeEntry(entry);
  return [
    when,
    firm,
    lines(what, entry.reason && `Reason: ${entry.reason}`),
    lines(entry.byName, isLate && `Late: ${formatArrival({ at: entry.enteredAt })}`),
  ];
};

/** What PrintButton prints of a buyer's record. */
export const recordPage = (record, { now, printedBy }) => {
  const { entries, phone, projectName } = record;
  const { title, detail } = describeStanding(record);
  const shown =
    entries.length > ROWS_ON_A_SHEET
      ? entries.filter(({ kind }) => !MINOR_KINDS.includes(kind))
      : entries;
  const leftOut = entries.length - shown.length;
  return {
    title: [buyerNameIn(record), formatPhone(phone)].filter(Boolean).join(", "),
    subtitle: `Buyer's record at ${projectName}. Printed by ${printedBy} on ${formatArrival({ at: now })}, India time. For staff only.`,
    sections: [
      { heading: title, text: detail },
      {
        table: {
          columns: ["When", "Firm", "What happened", "Entered by"],
          rows: shown.map(rowOf),
        },
      },
      leftOut > 0 && {
        text: `Left out to fit one sheet: ${leftOut} moves, cancellations and no-shows.`,
      },
    ],
  };
};
