import { useState } from "react";
import { FIELD_LABELS } from "#rules/partners/submissions";

/**
 * A DocumentScreen's `document` for a firm under review: first the pages on which its reading
 * marked the values, then the file as it was sent.
 */
export const useCertificateView = (firm) => {
  const [chosen, choose] = useState(null);
  if (!firm) return undefined;

  const { pages } = firm.reading;
  const options = [
    ...pages.map(({ page, url }) => ({
      value: url,
      label: pages.length > 1 ? `Marked, p. ${page}` : "Marked",
    })),
    { value: firm.submission.reraDocUrl, label: "Original" },
  ];
  const url = (options.find(({ value }) => value === chosen) ?? options[0]).value;
  const views = options.length > 1 ? { options, onChange: choose } : undefined;
  return { url, title: FIELD_LABELS.reraDocUrl, views };
};
