import { Asset } from "expo-asset";
import { useEffect, useImperativeHandle, useRef } from "react";
import { blobOf, textOf } from "../../services/files/localFile";
import { isGone } from "../../services/webApp.web";
import { viewerPageFor } from "./viewerPages";

const FILL = { position: "absolute", width: "100%", height: "100%", border: 0 };

export const readAsset = (asset) => textOf(Asset.fromModule(asset).uri);

/** The sandbox gives the page an origin of its own, out of reach of the app's token. */
export const ViewerPage = ({ ref, file, label, onEvent }) => {
  const frame = useRef(null);
  const isReady = useRef(false);
  const send = (command) => frame.current?.contentWindow.postMessage(command, "*");
  useImperativeHandle(ref, () => ({ send }));

  useEffect(() => {
    const handOver = async () => {
      send({ type: "part", blob: await blobOf(file.uri) });
      send({ type: "open", kind: file.kind, label });
    };
    const onMessage = ({ source, data }) => {
      if (source !== frame.current?.contentWindow) return;
      if (data.type !== "ready") return onEvent(data);
      isReady.current = true;
      handOver().catch((error) => onEvent({ type: "failed", cause: error.message }));
    };
    window.addEventListener("message", onMessage);
    return () => window.removeEventListener("message", onMessage);
  }, [file.uri, file.kind, label, onEvent]);

  const { uri } = Asset.fromModule(viewerPageFor(file.kind));
  // A frame loads an error's page as it does any other.
  const onLoad = async () => {
    if (!isReady.current && (await isGone(uri)) && !isReady.current) onEvent({ type: "missing" });
  };
  return (
    <iframe
      ref={frame}
      title={label}
      src={uri}
      sandbox="allow-scripts"
      style={FILL}
      onLoad={onLoad}
    />
  );
};
