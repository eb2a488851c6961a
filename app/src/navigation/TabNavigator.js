import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/ui/Icon";
import { colors } from "../constants/theme";
import { useMe } from "../hooks/useMe";
import { useWide } from "../hooks/useWide";
import { ScreenPlace } from "./ScreenPlace";
import { countingOpenings } from "./tabActions";
import { tabsFor } from "./tabs";

const Tab = createBottomTabNavigator();

// The tint keeps the labels readable over any picture. Blur is costly on Android.
const Frosted = () => (
  <>
    {Platform.OS !== "android" && (
      <BlurView tint="light" intensity={100} style={StyleSheet.absoluteFill} />
    )}
    <View className="flex-1 bg-white" style={{ opacity: Platform.OS === "android" ? 0.97 : 0.6 }} />
  </>
);

const LABEL = { fontFamily: "System", fontWeight: "600" };

const SIDE_RAIL = {
  tabBarPosition: "left",
  tabBarActiveTintColor: colors.brand.DEFAULT,
  tabBarActiveBackgroundColor: colors.brand.tint,
  tabBarStyle: { minWidth: 208, width: 208, paddingTop: 24 },
  tabBarItemStyle: { marginBottom: 4 },
  tabBarIconStyle: { height: 32 },
  tabBarLabelStyle: { fontSize: 15, ...LABEL },
};

const bottomBar = (insets) => ({
  tabBarActiveTintColor: colors.ink,
  tabBarBackground: Frosted,
  tabBarLabelPosition: "below-icon",
  tabBarStyle: { position: "absolute", height: 60 + insets.bottom, paddingTop: 3 },
  tabBarLabelStyle: { fontSize: 11, lineHeight: 15, ...LABEL },
});

export const TabNavigator = () => {
  const me = useMe();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      UNSTABLE_router={countingOpenings}
      // A tab that is opened at a named place starts afresh, with no search or filter left over.
      screenLayout={({ route, children }) => (
        <ScreenPlace isTab key={route.openings}>
          {children}
        </ScreenPlace>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        ...(wide ? SIDE_RAIL : bottomBar(insets)),
      }}
    >
      {tabsFor(me).map(({ name, icon, getComponent }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
};
