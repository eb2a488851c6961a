import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { anyPhone } from "#rules/fields";
import { normalisePhone } from "#rules/phone";
import { useWalkInLeads } from "./api/desk";

// A form's `broughtBy` is one of these, or the id of a lead.
export const ANOTHER_FIRM = "firm";
export const DIRECTLY = "direct";

export const NO_BUYER = { phone: "", broughtBy: "", name: "", partnerId: null };

const asSent = ({ name, partnerId, ...values }) => {
  if (values.broughtBy === DIRECTLY) return { ...values, name, direct: true };
  if (values.broughtBy === ANOTHER_FIRM) return { ...values, name, partnerId };
  return { ...values, leadId: values.broughtBy };
};

/** A schema that takes a lead or a named buyer, for a form that starts from the phone number. */
export const withBuyerChoice = (schema) => {
  const broughtBy = z.string().min(1, "Choose who brings the buyer.");
  return z
    .preprocess(asSent, schema.safeExtend({ phone: anyPhone, broughtBy }))
    .transform(({ broughtBy, ...sent }) => sent);
};

/** The firms that hold the typed number, once it `isWhole`, and the `lead` chosen among them. */
export const useBuyerChoice = ({ control, setValue }, projectId, { mayBeDirect = false } = {}) => {
  const [typed, broughtBy] = useWatch({ control, name: ["phone", "broughtBy"] });
  const number = normalisePhone(typed);
  const lookUp = useWalkInLeads(projectId, number);
  const leads = lookUp.data?.items;

  useEffect(() => setValue("broughtBy", ""), [number, setValue]);
  // Between two firms the desk must choose, since the commission can rest on it.
  const onlyLead = leads?.length === 1 && !leads[0].refusal && leads[0].id;
  const obvious = leads?.length === 0 && !mayBeDirect ? ANOTHER_FIRM : onlyLead;
  useEffect(() => {
    if (obvious && broughtBy === "") setValue("broughtBy", obvious);
  }, [obvious, broughtBy, setValue]);

  const lead = leads?.find(({ id }) => id === broughtBy);
  return { isWhole: Boolean(number), lookUp, broughtBy, lead, mayBeDirect };
};
