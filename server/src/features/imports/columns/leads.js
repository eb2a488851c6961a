import { text } from "#rules/fields";
import { leadSchema } from "#rules/leads";
import { damageToProse } from "#rules/spreadsheet";
import { NAME, PRICE, checkedBy, contactColumns, heading } from "./common.js";

const BUYER = "(customer|client|buyer|lead|prospect|contact)";

export const leadColumns = () =>
  checkedBy(leadSchema, {
    name: {
      ...NAME,
      name: "Name",
      headings: [
        heading("(full)?name", `${BUYER}s?(full)?name`, `nameof(the)?${BUYER}`, "ना[मव]"),
        heading("firstname", "givenname"),
        heading("customer", "client", "buyer", "lead", "prospect", "contactperson"),
      ],
    },
    surname: {
      ...NAME,
      name: "Last name",
      optional: true,
      headings: [heading("lastname", "surname", "familyname")],
      schema: leadSchema.shape.name,
    },
    ...contactColumns(BUYER),
    project: {
      name: "Project",
      optional: true,
      headings: [heading("(interested)?project(name|interested|ofinterest)?")],
      schema: text("the project's name"),
    },
    budget: {
      ...PRICE,
      name: "Budget",
      optional: true,
      // One in lakhs is read too, so that its bare numbers are named and not dropped.
      headings: [
        heading("(max)?budget(max|range)?(in)?(inr|rs|rupees|l|lakhs?|lacs?|cr|crores?)?"),
      ],
    },
    notes: {
      name: "Notes",
      optional: true,
      isProse: true,
      headings: [heading("notes?", "remarks?", "comments?", "requirements?", "description")],
      damage: damageToProse,
    },
  });
