import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { colors } from "../constants/theme";
import { useMe } from "../hooks/useMe";
import { SheetHost } from "../modals/SheetLayer";
import { GestureRoot } from "./GestureRoot";
import { linkingFor } from "./linking";
import { screensFor, workersFor } from "./routes";
import { ScreenPlace } from "./ScreenPlace";
import { openingTabs } from "./tabActions";
import { TabNavigator } from "./TabNavigator";
import { tabsFor } from "./tabs";

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand.DEFAULT,
    background: colors.white,
    border: colors.line,
  },
};

const titleOf = (_options, route) =>
  [route?.name.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`), "Channel Partner"]
    .filter(Boolean)
    .join(" · ");

export const SignedInApp = () => {
  const me = useMe();
  const tabs = tabsFor(me);
  const screens = screensFor(me);

  return (
    <GestureRoot>
      <NavigationContainer
        theme={THEME}
        linking={linkingFor(tabs, screens)}
        documentTitle={{ formatter: titleOf }}
      >
        <SheetHost>
          <Stack.Navigator
            UNSTABLE_router={openingTabs(tabs.map(({ name }) => name))}
            // In a browser a screen scrolls only inside a card that has a height.
            screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
          >
            {tabs.length > 0 && <Stack.Screen name="Tabs" component={TabNavigator} />}
            {screens.map(({ name, getComponent, options }) => (
              <Stack.Screen
                key={name}
                {...{ name, getComponent, options }}
                layout={({ children }) => <ScreenPlace>{children}</ScreenPlace>}
              />
            ))}
          </Stack.Navigator>
          {workersFor(me).map(({ key, component: Worker }) => (
            <Worker key={key} />
          ))}
        </SheetHost>
      </NavigationContainer>
    </GestureRoot>
  );
};
