// Each turns what an earlier version stored into the next form. Version 0.1.0 stored form -1.
import { survivedRestart } from "../services/files/localFile";
import { formKeyOf } from "../utils/formKey";

// A file stayed noted after its upload had ended, which deleted it.
const stillUnsent = (files = {}) =>
  Object.fromEntries(Object.entries(files).filter(([, { uri }]) => survivedRestart(uri)));

// There was one firm draft for all purposes. Only a renewal was typed in before its first move.
const fromFirmDraft = ({ after, values, unsent, place, openFor }) => {
  const purpose = after === null ? "apply" : (place?.purpose ?? openFor ?? "renew");
  // An application's first two steps have since changed places.
  const index = purpose === "apply" && place?.index === 1 ? 0 : place?.index;
  const drafts = {
    [purpose]: {
      values,
      unsent: stillUnsent(unsent),
      place: place && { index, detour: place.detour },
    },
  };
  if (openFor && openFor !== "apply") {
    const openAt = { screen: "EditFirm", params: { purpose: openFor } };
    drafts[openFor] = { ...drafts[openFor], openAt };
  }
  return drafts;
};

const fromKeptForm = ({ screen, params, values }) => ({
  [formKeyOf({ name: screen, params })]: { values, openAt: { screen, params } },
});

const joinDrafts = ({ firmDraft = {}, keptForm = {}, ...state }) => {
  // A window that is still on 0.1.0 may have stored its form since these were.
  const drafts = { ...state.drafts };
  const add = (byMember, convert) => {
    for (const [memberId, stored] of Object.entries(byMember)) {
      drafts[memberId] = { ...convert(stored), ...drafts[memberId] };
    }
  };
  add(keptForm, fromKeptForm);
  add(firmDraft, fromFirmDraft);
  return { ...state, drafts };
};

export const MIGRATIONS = { 1: joinDrafts };
export const STORED_FORM = Math.max(...Object.keys(MIGRATIONS));
