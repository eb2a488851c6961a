import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { useFirmDraft } from "../../hooks/useFirmDraft";

/**
 * Android may kill the app behind the camera, so a form that was open is opened again.
 * A browser comes back to its address, and a first application is the start screen anyway.
 */
export const DraftReopener = () => {
  const navigation = useNavigation();
  const purpose = useFirmDraft().found?.openFor;

  useEffect(() => {
    if (Platform.OS === "web" || !purpose || purpose === "apply") return;
    navigation.navigate("EditFirm", { purpose });
  }, [navigation, purpose]);

  return null;
};
