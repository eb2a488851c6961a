import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "react-redux";
import { AT_WORK } from "../../constants/standings";
import { useMe } from "../../hooks";
import { useFirmDraft } from "../../hooks/useFirmDraft";

// A first application needs no reopening, since it is the start screen.
const firmFormOf = (purpose) =>
  purpose && purpose !== "apply" && { screen: "EditFirm", params: { purpose } };

/** Opens the form that was open when the app was killed. A browser comes back to its address. */
export const FormReopener = () => {
  const navigation = useNavigation();
  const store = useStore();
  const { member, standing } = useMe();
  const draft = useFirmDraft().found;
  const [form] = useState(
    () =>
      firmFormOf(draft?.openFor) ||
      (AT_WORK.includes(standing) && store.getState().keptForm[member.id]),
  );

  useEffect(() => {
    if (Platform.OS !== "web" && form) navigation.navigate(form.screen, form.params);
  }, [navigation, form]);

  return null;
};
