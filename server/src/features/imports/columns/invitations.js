import { invitationSchema } from "#rules/invitations";
import { DAY_COUNT, damageToProse, isDayCount } from "#rules/spreadsheet";
import { formatDate } from "#rules/time";
import { NAME, checkedBy, contactColumns, heading } from "./common.js";

const FIRM = "(firm|company|agency|business|organi[sz]ation|channelpartner|partner|cp|cpfirm)";
const PERSON = "(owner|proprietor|contactperson|person)";
const ANY_NAME = heading("(full)?name", "(broker|agent)(name)?", "ना[मव]");
const RERA = "(maha)?rera(reg|regn|registration|certificate)?";
const ENDS = "(expiry|expires|expiration|validity|valid(till|upto|until|to))(date|on)?";

const dayAndMonthOf = (cell) => /^(\d\d?)[-/. ](\d\d?)[-/. ]\d/.exec(cell)?.slice(1).map(Number);

const EXPIRY = {
  name: "RERA expiry",
  optional: true,
  headings: [heading(`(${RERA})?${ENDS}`, "dateofexpiry")],
  clean: (cell) => cell.replace(/[ T]\d\d?:\d\d[\d:.]*( ?[ap]m)?$/i, ""),
  damage: damageToProse,
  // Dates are read day first, but one like 12/31/2029 throws doubt on its whole column.
  survey: (cells) => cells.find((cell) => dayAndMonthOf(cell)?.[1] > 12),
  doubt: (cell, _date, { survey: monthFirst }) => {
    if (isDayCount(cell)) return DAY_COUNT;
    const [day, month] = dayAndMonthOf(cell) ?? [];
    return monthFirst && day <= 12 && month <= 12 && day !== month
      ? `This column also has ${monthFirst}, so this could be month first. Write its dates as 31 Dec 2029.`
      : null;
  },
  show: (date) => formatDate(date, "d MMM yyyy"),
};

export const invitationColumns = (reraNumberRule) =>
  checkedBy(invitationSchema(reraNumberRule), {
    firmName: {
      ...NAME,
      name: "Firm",
      headings: [heading(`${FIRM}s?(name)?`, `nameof(the)?${FIRM}`), ANY_NAME],
    },
    ...contactColumns(`${PERSON}|broker|agent|cp`),
    contactName: {
      ...NAME,
      name: "Contact name",
      optional: true,
      headings: [heading(`${PERSON}s?(name)?`, "contactname"), ANY_NAME, heading("contact")],
    },
    reraNumber: {
      name: "RERA number",
      optional: true,
      headings: [heading(`${RERA}(no|number|id)?`)],
    },
    reraExpiry: EXPIRY,
    taxId: {
      name: "PAN or GSTIN",
      optional: true,
      headings: [
        heading("gst(in)?(no|number)?", "pan(or)?gst(in)?", "gst(in)?(or)?pan", "taxid"),
        heading("pan(card)?(no|number)?"),
      ],
    },
  });
