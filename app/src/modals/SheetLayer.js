import { Portal, PortalProvider } from "@gorhom/portal";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { createContext, useContext, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useHardwareBack } from "../hooks/useHardwareBack";

const CountLayersContext = createContext(null);

/** What lies between a sheet and the screen. Android's Back button closes the sheet. */
export const SheetLayer = ({ onRequestClose, children }) => {
  // A portal draws outside the screen, so the screen's navigation is handed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const countLayers = useContext(CountLayersContext);

  useHardwareBack(onRequestClose);
  useEffect(() => {
    Keyboard.dismiss();
    countLayers((count) => count + 1);
    return () => countLayers((count) => count - 1);
  }, [countLayers]);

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

/** Android ignores `aria-modal`, so what a sheet covers is hidden from TalkBack here. */
export const SheetHost = ({ children }) => {
  const [layers, countLayers] = useState(0);
  return (
    <CountLayersContext value={countLayers}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={layers > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </CountLayersContext>
  );
};
