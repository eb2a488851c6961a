import { Banner } from "../ui";

/** What staff should know before they approve or pay an invoice. */
export const Cautions = ({ invoice }) =>
  invoice.cautions?.map((caution) => <Banner key={caution} tone="warning" message={caution} />);
