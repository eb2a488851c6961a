import { useKeepUpcomingVisits } from "../../hooks/api/visits";

/** So that a visit and its gate code are there with no signal, though it was never opened. */
export const UpcomingKeeper = () => {
  useKeepUpcomingVisits();
  return null;
};
