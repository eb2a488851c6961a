// The store as it is kept. A browser's tabs share one storage, so each draft, unsettled save and
// refusal has a key of its own, and a tab writes only the keys that it has changed.
import AsyncStorage from "@react-native-async-storage/async-storage";

export const DRAFT = "draft:";
const SAVE = "unsettled-save:";
const REFUSAL = "refusal:";
const REST = "persist:client";

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));

export const draftKey = ({ memberId, purpose }) => `${DRAFT}${memberId}:${purpose}`;

const draftAt = (key) => {
  const [, memberId, purpose] = key.match(/^.*?:(.*?):(.*)$/s);
  return { memberId, purpose };
};

const toTexts = ({ drafts, saves, ...rest }) =>
  new Map(
    [
      ...Object.entries(drafts).flatMap(([memberId, own]) =>
        Object.entries(own).map(([purpose, draft]) => [draftKey({ memberId, purpose }), draft]),
      ),
      ...saves.unsettled.map((save) => [`${SAVE}${save.memberId}:${save.key}`, save]),
      ...saves.refusals.map((refusal) => [`${REFUSAL}${refusal.memberId}:${refusal.id}`, refusal]),
      // In redux-persist's own form, in which version 0.1.0 stored everything.
      [REST, mapValues(rest, JSON.stringify)],
    ].map(([key, value]) => [key, JSON.stringify(value)]),
  );

const fromTexts = (texts) => {
  const under = (prefix) => [...texts].filter(([key]) => key.startsWith(prefix));
  const listUnder = (prefix) => under(prefix).map(([, text]) => JSON.parse(text));
  const drafts = {};
  for (const [key, text] of under(DRAFT)) {
    const { memberId, purpose } = draftAt(key);
    (drafts[memberId] ??= {})[purpose] = JSON.parse(text);
  }
  return {
    ...mapValues(JSON.parse(texts.get(REST) ?? "{}"), JSON.parse),
    drafts,
    saves: { unsettled: listUnder(SAVE), refusals: listUnder(REFUSAL) },
  };
};

const keysOfWork = async (ofMember = "") =>
  (await AsyncStorage.getAllKeys()).filter((key) =>
    [DRAFT, SAVE, REFUSAL].some((kind) => key.startsWith(kind + ofMember)),
  );

// By key, the text that this tab last read or wrote.
let known = new Map();
let lastWrite = Promise.resolve();

const writeChanges = async (texts) => {
  const changed = [...texts].filter(([key, text]) => known.get(key) !== text);
  const gone = [...known.keys()].filter((key) => !texts.has(key));
  if (changed.length > 0) await AsyncStorage.multiSet(changed);
  if (gone.length > 0) await AsyncStorage.multiRemove(gone);
  known = texts;
};

/** For redux-persist, which must hand over the state itself and not its text. */
export const storage = {
  getItem: async () => {
    const stored = await AsyncStorage.multiGet([REST, ...(await keysOfWork())]);
    known = new Map(stored.filter(([, text]) => text));
    return fromTexts(known);
  },
  setItem: (_key, state) => {
    const texts = toTexts(state);
    const write = () => writeChanges(texts);
    return (lastWrite = lastWrite.then(write, write));
  },
};

/** With what other tabs stored, which this one may never have seen. */
export const eraseWorkOf = async (memberId) => {
  const keys = await keysOfWork(`${memberId}:`);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

/** Notes what another tab has stored for a draft, and gives `{memberId, purpose, draft}`. */
export const noteStoredDraft = (key, text) => {
  if (text) known.set(key, text);
  else known.delete(key);
  return { ...draftAt(key), draft: JSON.parse(text) };
};
