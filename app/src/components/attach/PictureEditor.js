import { useContext, useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { UNCROPPED } from "#rules/crop";
import { FocusContext } from "../../contexts/screen";
import { NOTING_TAPS } from "../../hooks/useTapGuard";
import { SheetLayer } from "../../modals/SheetLayer";
import { reportError } from "../../services/crashReports";
import { discardFile } from "../../services/files/localFile";
import { cropAndCompress } from "../../services/files/pictures";
import { CheckStep } from "./CheckStep";
import { CropStep } from "./CropStep";

const NOT_PREPARED = "This photo couldn't be prepared. Try again, or take another.";

const Steps = ({ ref, picture, label, purpose, onDone, onClose, ...retake }) => {
  const [crop, setCrop] = useState(UNCROPPED);
  const [result, setResult] = useState(null);
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState(null);
  // The result is this editor's to discard until it is handed on.
  const held = useRef({ result: null, closed: false });

  const hold = (next) => {
    if (held.current.result) discardFile(held.current.result.uri);
    held.current.result = next;
    setResult(next);
  };
  useEffect(() => {
    const holding = held.current;
    return () => {
      holding.closed = true;
      if (holding.result) discardFile(holding.result.uri);
    };
  }, []);

  useImperativeHandle(ref, () => ({ back: result ? () => hold(null) : onClose }));

  const apply = async (chosen) => {
    setCrop(chosen);
    setProblem(null);
    setWorking(true);
    try {
      const file = await cropAndCompress(picture.source, chosen, purpose);
      if (held.current.closed) discardFile(file.uri);
      else hold(file);
    } catch (error) {
      if (!held.current.closed) reportError(error);
      setProblem(NOT_PREPARED);
    } finally {
      setWorking(false);
    }
  };

  const accept = () => {
    if (!held.current.result) return;
    held.current.result = null;
    onDone(result);
  };

  return result ? (
    <CheckStep
      {...{ result, label, purpose, onClose, ...retake }}
      fromCamera={picture.from === "camera"}
      onCropAgain={() => hold(null)}
      onAccept={accept}
    />
  ) : (
    <CropStep
      {...{ label, purpose, working, problem, onClose }}
      preview={picture.preview}
      initial={crop}
      onApply={apply}
    />
  );
};

/**
 * Crop, then check the result. It covers the form, which stays as it was beneath. It is no native
 * Modal: iOS hands over a photo while its picker is still closing, and shows none opened then.
 */
export const PictureEditor = (props) => {
  const insets = useSafeAreaInsets();
  const steps = useRef(null);
  if (!useContext(FocusContext)) return null;
  return (
    <SheetLayer title={`Crop ${props.label}`} onRequestClose={() => steps.current.back()}>
      <View
        {...NOTING_TAPS}
        className="flex-1 bg-white"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <Steps ref={steps} key={props.picture.source.uri} {...props} />
      </View>
    </SheetLayer>
  );
};
