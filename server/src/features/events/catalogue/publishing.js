// What staff publish to every approved firm.
import { formatDate } from "#rules/time";
import { toApprovedFirms } from "../../notices/readers.js";
import { factsOf, noticeAbout, orNull, text } from "./facts.js";

const projectItem = (noticeType, summary, says) => ({
  summary,
  data: factsOf({ title: text, projectId: text, projectName: text }),
  notices: (item) => [
    {
      ...noticeAbout("project")(toApprovedFirms, noticeType, item.projectId, says(item)),
      itemId: item.id,
    },
  ],
});

export default {
  "offer.published": {
    summary: "Staff published an offer",
    data: factsOf({ title: text, validUntil: text, projectId: orNull(text) }),
    notices: ({ id, title, validUntil }) => {
      const words = `New offer until ${formatDate(validUntil)}: ${title}`;
      return [noticeAbout("offer")(toApprovedFirms, "offer", id, words)];
    },
  },
  "collateral.published": projectItem(
    "collateral",
    "Staff published a collateral",
    ({ projectName, title }) => `New collateral for ${projectName}: ${title}`,
  ),
  "project_update.published": projectItem(
    "project_update",
    "Staff published a project update",
    ({ projectName, title }) => `${projectName}: ${title}`,
  ),
};
