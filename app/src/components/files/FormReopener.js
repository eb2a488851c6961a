import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "react-redux";
import { useMe } from "../../hooks";
import { selectDraftsOf } from "../../redux/slices/drafts";

/** Opens the form that was open when the app was killed. A browser comes back to its address. */
export const FormReopener = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  const { member } = useMe();
  const [drafts] = useState(() => selectDraftsOf(store.getState(), member.id));

  useEffect(() => {
    if (Platform.OS === "web") return;
    const reopen = () => {
      // A form waits while the account's standing has no such screen.
      const screens = navigation.getRootState().routeNames;
      for (const { openAt } of Object.values(drafts)) {
        if (screens.includes(openAt?.screen)) navigation.navigate(openAt.screen, openAt.params);
      }
    };
    return navigation.isReady() ? reopen() : navigation.addListener("ready", reopen);
  }, [navigation, drafts]);

  return null;
};
