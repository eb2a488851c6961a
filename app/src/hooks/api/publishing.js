import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useFormKey } from "../useKeptForm";
import { usePagedResource, useRecord } from "../useResource";

const OFFERS = { path: "/offers", isWhole: (offer) => "validUntil" in offer && "body" in offer };

// Each kind, by the first part of its path, and its name.
const NAMES = { offers: "Offer", collaterals: "Collateral", "project-updates": "Update" };

// What staff publish comes with a notice, which refreshes its lists.
export const usePublishedList = (kind, projectId) =>
  usePagedResource(`/${kind}`, { projectId }, { refetchInterval: false });

export const useOffer = (id) => useRecord(OFFERS, id);

/** A collateral or an update. */
export const usePublishedItem = (kind, id) =>
  useRecord({ path: `/${kind}`, isWhole: (item) => "publishedAt" in item }, id);

export const usePublish = (kind) =>
  useAction(`/${kind}`, {
    changes: [kind],
    resource: OFFERS,
    draft: useFormKey(),
    what: ({ title }) => `Publishing “${title}”`,
    success: `${NAMES[kind]} published`,
  });

export const useTakeDown = (kind) =>
  useDecision(({ id }) => `/${kind}/${id}/take-down`, {
    changes: [kind],
    what: ({ title }) => `Taking down “${title}”`,
    success: "Taken down",
  });
