import { useEffect, useEffectEvent, useState } from "react";
import { AppState, Platform } from "react-native";
import { persistor } from "../redux/store";
import { reportError } from "../services/crashReports";
import { leavePick, pickFrom, resumePick } from "../services/files/openPick";
import { discardPicture, openPickedFile } from "../services/files/pickedFile";
import { askForCamera, isPermissionRefusal, mayUseCamera } from "../services/files/pickers";

const DID_NOT_OPEN = {
  camera: "The camera didn't open. Try again, or choose a file.",
  library: "That photo couldn't be opened. Try again, or choose a file.",
  file: "That file couldn't be opened. Save it to this device, and try again.",
};
const CUT_OFF =
  "The app was closed while you chose a file, and none came back. Try again, or take the photo first and choose it from the library.";

/**
 * Gets a file from the user. A PDF goes to `onPdf`; a picture waits as `picture` to be cropped.
 * A file that cannot be used leaves a `problem`, and changes nothing else.
 */
export const usePicking = ({ field, purpose, onPdf }) => {
  const [picture, setPicture] = useState(null);
  const [opening, setOpening] = useState(false);
  const [problem, setProblem] = useState(null);
  const [cameraDenied, setCameraDenied] = useState(false);

  const noteCameraDenied = () => {
    setPicture(null);
    setCameraDenied(true);
  };

  const take = async (from, getUri) => {
    // A phone fetches a file from the cloud after its picker has closed.
    setOpening(Platform.OS !== "web");
    try {
      const uri = await getUri();
      if (!uri) return;
      setOpening(true);
      const opened = await openPickedFile(uri, purpose);
      setProblem(opened.problem ?? null);
      setCameraDenied(false);
      setPicture(opened.picture ? { ...opened.picture, from } : null);
      if (opened.pdf) onPdf(opened.pdf);
    } catch (error) {
      if (isPermissionRefusal(error)) return noteCameraDenied();
      reportError(error);
      setPicture(null);
      setProblem(DID_NOT_OPEN[from]);
    } finally {
      setOpening(false);
    }
  };

  const pick = (from) =>
    take(from, async () => {
      // Android may kill the app behind a picker, so the drafts are stored first.
      await persistor.flush();
      if (from === "camera" && !(await askForCamera())) return noteCameraDenied();
      return pickFrom(from, { field, purpose });
    });

  const resume = useEffectEvent(({ source, answer, wasCutOff }) =>
    take(source, async () => {
      const uri = await answer();
      if (!uri && wasCutOff) setProblem(CUT_OFF);
      return uri;
    }),
  );
  useEffect(() => {
    resumePick(field).then((begun) => begun && resume(begun), reportError);
    return () => leavePick(field);
  }, [field]);

  useEffect(() => (picture ? () => discardPicture(picture) : undefined), [picture]);

  useEffect(() => {
    if (!cameraDenied) return;
    const backFromSettings = AppState.addEventListener("change", (state) => {
      if (state === "active") mayUseCamera().then((may) => setCameraDenied(!may), reportError);
    });
    return () => backFromSettings.remove();
  }, [cameraDenied]);

  return {
    pick,
    picture,
    opening,
    problem,
    cameraDenied,
    closePicture: () => setPicture(null),
    clearProblem: () => setProblem(null),
  };
};
