import { useEffect } from "react";
import { keepForOffline } from "../services/webApp";

export const OfflineKeeper = () => {
  useEffect(keepForOffline, []);
  return null;
};
