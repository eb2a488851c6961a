// Android reads at most 2 MB from one AsyncStorage row, and a character can take three bytes.
export const SNAPSHOT_CHARACTERS = 650_000;
export const PAGES_KEPT = 3;

const firstPages = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

const asLastSeen = ({ state, promise, ...query }) => ({
  ...query,
  state: {
    ...state,
    data: firstPages(state.data),
    status: "success",
    fetchStatus: "idle",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const keptFirst = (a, b) =>
  Number(b.meta?.essential ?? false) - Number(a.meta?.essential ?? false) ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** The query cache as text for storage: what is essential, then the most recent that fits. */
export const boundedSnapshot = ({ clientState, ...snapshot }) => {
  let room = SNAPSHOT_CHARACTERS;
  const queries = clientState.queries
    .map(asLastSeen)
    .sort(keptFirst)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...snapshot, clientState: { mutations: [], queries } });
};
