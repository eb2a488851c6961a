import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { openDocument } from "../services/files/documents";
import { queryClient } from "../services/queryCache";

const documentQuery = (url, onProgress) => ({
  queryKey: ["document", url],
  queryFn: ({ signal }) => openDocument(url, { signal, onProgress }),
  // The file cache is what remembers, and it may drop a file that nothing shows.
  gcTime: 0,
  staleTime: ({ state }) => (state.data ? "static" : 0),
  meta: { persist: false },
});

/** Starts a download ahead of its viewer. It shows no progress, so it is for small files. */
export const prefetchDocument = (url) => queryClient.prefetchQuery(documentQuery(url, () => {}));

/** A query whose data is the upload as a file on this device, and its download's `progress`. */
export const useDocument = (url) => {
  const [progress, setProgress] = useState(0);
  const { data, error, refetch, isFetching } = useQuery({
    ...documentQuery(url, setProgress),
    enabled: Boolean(url),
  });
  return { data, error, refetch, isFetching, progress };
};
