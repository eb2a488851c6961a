import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { FocusContext } from "../contexts/screen";

/** While there is an `onBack`, Android's Back button calls it instead of leaving the screen. */
export const useHardwareBack = (onBack) => {
  const listens = useContext(FocusContext) && Boolean(onBack) && Platform.OS === "android";
  // Listening once keeps whatever opened last first in line.
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!listens) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [listens]);
};
