import { useCallback, useEffect, useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { colors } from "../../constants/theme";
import { REQUEST_TIMEOUT } from "../../services/api";
import { reportError } from "../../services/crashReports";
import { MissingPart } from "../MissingPart";
import { EmptyState, IconButton, Text } from "../ui";
import { ViewerPage, readAsset } from "./ViewerPage";
import { characterMaps } from "./viewerPages";

const ZOOM_STEP = 1.6;
// A browser first downloads pdf.js, and says nothing if that fails.
const LONGEST_WAIT = 4 * REQUEST_TIMEOUT;

const Controls = ({ view: { page, pages, zoom, mostZoom }, send }) => {
  const button = (icon, label, disabled, command) => (
    <IconButton plain {...{ icon, label, disabled }} onPress={() => send(command)} />
  );
  return (
    <View className="flex-row flex-wrap items-center justify-center border-t border-line bg-white">
      {button("zoom-out", "Zoom out", zoom <= 1, { type: "zoom", by: 1 / ZOOM_STEP })}
      <Text variant="label" tone="muted" className="min-w-11 text-center">
        {Math.round(zoom * 100)}%
      </Text>
      {button("zoom-in", "Zoom in", zoom >= mostZoom, { type: "zoom", by: ZOOM_STEP })}
      {pages > 1 && (
        <View className="ml-3 flex-row items-center">
          {button("chevron-up", "Previous page", page <= 1, { type: "page", number: page - 1 })}
          <Text variant="label" tone="muted" aria-live="polite">
            {page} of {pages}
          </Text>
          {button("chevron-down", "Next page", page >= pages, { type: "page", number: page + 1 })}
        </View>
      )}
    </View>
  );
};

const readMap = async (name) => ({
  name,
  base64: JSON.parse(await readAsset(characterMaps()))[name],
});

const Attempt = ({ file, label, onRetry }) => {
  const page = useRef(null);
  const [view, setView] = useState(null);
  const [failed, setFailed] = useState(false);
  const [isMissing, setIsMissing] = useState(false);

  const onEvent = useCallback((event) => {
    const fail = (cause) => {
      reportError(new Error(`The viewer failed: ${cause}`));
      setFailed(true);
    };
    if (event.type === "view") return setView(event);
    if (event.type === "missing") return setIsMissing(true);
    if (event.type !== "needsMap") return fail(event.cause);
    readMap(event.name).then(
      (map) => page.current?.send({ type: "map", ...map }),
      (error) => fail(error.message),
    );
  }, []);

  useEffect(() => {
    if (view) return;
    const timer = setTimeout(() => setFailed(true), LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [view]);

  if (isMissing) return <MissingPart />;
  if (failed) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="This couldn't be shown"
        message="Try again, or open it in another app."
        action={{ title: "Try again", icon: "refresh-cw", onPress: onRetry }}
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-fill">
        <ViewerPage ref={page} file={file} label={label} onEvent={onEvent} />
        {!view && (
          <View className="absolute inset-0 items-center justify-center">
            <ActivityIndicator aria-label={`Opening ${label}`} color={colors.brand.DEFAULT} />
          </View>
        )}
      </View>
      {view ? (
        <Controls view={view} send={(command) => page.current.send(command)} />
      ) : (
        <View className="h-[45px]" />
      )}
    </>
  );
};

/** Shows a picture or PDF that is on this device, `{uri, kind}`, with zoom and pages. */
export const FileView = ({ file, label }) => {
  const [tries, setTries] = useState(0);
  return (
    <View className="flex-1 justify-center">
      <Attempt
        key={`${file.uri} ${tries}`}
        file={file}
        label={label}
        onRetry={() => setTries(tries + 1)}
      />
    </View>
  );
};
