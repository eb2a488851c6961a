import { Asset } from "expo-asset";
import { useState } from "react";
import { viewerPageFor } from "./viewerPages";

const loaded = new Set();

// A sandboxed frame is out of the service worker's reach, and shares cached pages only with frames.
const Page = ({ kind }) => {
  const [isLoaded, setIsLoaded] = useState(() => loaded.has(kind));
  if (isLoaded) return null;
  const onLoad = () => {
    loaded.add(kind);
    setIsLoaded(true);
  };
  const { uri } = Asset.fromModule(viewerPageFor(kind));
  return <iframe style={{ display: "none" }} src={uri} sandbox="allow-scripts" onLoad={onLoad} />;
};

/** Downloads the viewer's pages while it is not yet known which of them a document will need. */
export const ViewerPreload = () => ["image", "pdf"].map((kind) => <Page key={kind} kind={kind} />);
