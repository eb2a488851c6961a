import { useEffect, useRef, useState } from "react";
import { toast } from "../services/toast";
import { messageOf } from "../services/messageOf";

/** A failed save's message. It becomes a toast if its form or sheet has been closed meanwhile. */
export const useFailure = () => {
  const [failure, setFailure] = useState(null);
  const showing = useRef(false);

  useEffect(() => {
    showing.current = true;
    return () => {
      showing.current = false;
    };
  }, []);

  const fail = (error) => (showing.current ? setFailure : toast.error)(messageOf(error));
  return { failure, fail, clearFailure: () => setFailure(null) };
};
