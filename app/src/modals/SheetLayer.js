import { Portal } from "@gorhom/portal";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useHardwareBack } from "../hooks/useHardwareBack";

/** What lies between a sheet and the screen. Android's Back button closes the sheet. */
export const SheetLayer = ({ onRequestClose, children }) => {
  // A portal draws outside the screen, so the screen's navigation is handed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useHardwareBack(onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View aria-modal style={[StyleSheet.absoluteFill, { pointerEvents: "box-none" }]}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};

export { PortalProvider as SheetHost } from "@gorhom/portal";
