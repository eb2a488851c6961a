import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import { viewerPageFor } from "./viewerPages";

// The page needs an origin to start pdf.js's worker. Nothing is ever fetched from it.
const ORIGIN = "https://viewer.invalid/";
// A multiple of four, so that each part decodes by itself.
const PART_LENGTH = 512 * 1024;

export const readAsset = async (asset) =>
  new File((await Asset.fromModule(asset).downloadAsync()).localUri).text();

const readPage = async (kind) => ({ html: await readAsset(viewerPageFor(kind)), baseUrl: ORIGIN });

/** Android's WebView cannot show a PDF, and must never see the token: it is handed the bytes. */
export const ViewerPage = ({ ref, file, label, onEvent }) => {
  const webView = useRef(null);
  const [source, setSource] = useState(null);

  const send = (command) =>
    webView.current?.injectJavaScript(`window.postMessage(${JSON.stringify(command)}, "*"); true;`);
  useImperativeHandle(ref, () => ({ send }));

  useEffect(() => {
    readPage(file.kind).then(setSource, (error) =>
      onEvent({ type: "failed", cause: error.message }),
    );
  }, [file.kind, onEvent]);

  const fail = (cause) => onEvent({ type: "failed", cause });

  const handOver = async () => {
    const base64 = await new File(file.uri).base64();
    for (let at = 0; at < base64.length; at += PART_LENGTH) {
      send({ type: "part", base64: base64.slice(at, at + PART_LENGTH) });
    }
    send({ type: "open", kind: file.kind, label });
  };

  const onMessage = ({ nativeEvent }) => {
    const event = JSON.parse(nativeEvent.data);
    if (event.type === "ready") handOver().catch((error) => fail(error.message));
    else onEvent(event);
  };

  if (!source) return null;
  return (
    <WebView
      ref={webView}
      source={source}
      accessibilityLabel={label}
      onMessage={onMessage}
      onError={({ nativeEvent }) => fail(nativeEvent.description)}
      onRenderProcessGone={() => fail("The page's process ended.")}
      onContentProcessDidTerminate={() => fail("The page's process ended.")}
      // An address outside the whitelist would be opened in the phone's browser.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === ORIGIN || url === "about:blank"}
      nestedScrollEnabled
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      style={{ backgroundColor: "transparent" }}
    />
  );
};
