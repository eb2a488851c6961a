import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { openDocument } from "../services/files/documents";

/** A query whose data is the upload as a file on this device, and its download's `progress`. */
export const useDocument = (url) => {
  const [progress, setProgress] = useState(0);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ["document", url],
    queryFn: ({ signal }) => openDocument(url, { signal, onProgress: setProgress }),
    enabled: Boolean(url),
    // The file cache is what remembers, and it may drop a file that nothing shows.
    gcTime: 0,
    staleTime: ({ state }) => (state.data ? "static" : 0),
    meta: { persist: false },
  });
  return { data, error, refetch, isFetching, progress };
};
