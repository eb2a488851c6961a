import { useResource } from "../useResource";

/** `buyer` is `{projectId, phone}`. It names rival firms, so it is never stored on the device. */
export const useBuyerRecord = ({ projectId, phone }) =>
  useResource(
    "/claims",
    { projectId, phone },
    { persist: false, shows: ["visits", "leads", "bookings"] },
  );
