import { NavigationContainer, createNavigationContainerRef } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import * as Network from "expo-network";
import { Provider } from "react-redux";
import { ToastHost } from "../../src/components/ui/ToastHost";
import { MeContext, describeAccount } from "../../src/hooks/useMe";
import { SheetHost } from "../../src/modals/SheetLayer";
import { store } from "../../src/redux/store";
import { queryClient } from "../../src/services/queryCache";

const Stack = createStackNavigator();

export const AN_OWNER = {
  member: {
    id: "owner",
    name: "Asha Rao",
    phone: "+919876543210",
    role: "owner",
    active: true,
    mutedTopics: [],
  },
  partner: { id: "firm", firmName: "Rao Realty", status: "approved", reraExpiry: "2035-12-31" },
};

export const setConnected = (connected) => act(async () => Network.setConnected(connected));

/**
 * Draws an element, or a screen component with its `params`, inside the app's providers.
 * `me` is what GET /me gives. Gives `{navigation, unhandled}`: the navigator, and the actions
 * that led to screens outside the test.
 */
export const renderInApp = async (subject, { me = AN_OWNER, params } = {}) => {
  const navigation = createNavigationContainerRef();
  const unhandled = [];
  const Subject = typeof subject === "function" ? subject : () => subject;
  const routes = [{ name: "Beneath" }, { name: "Subject", params }];

  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <MeContext value={describeAccount(me)}>
          <NavigationContainer
            ref={navigation}
            initialState={{ index: 1, routes }}
            onUnhandledAction={(action) => unhandled.push(action.payload)}
          >
            <SheetHost>
              <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
                <Stack.Screen name="Beneath">{() => null}</Stack.Screen>
                <Stack.Screen name="Subject" component={Subject} />
              </Stack.Navigator>
            </SheetHost>
          </NavigationContainer>
          <ToastHost />
        </MeContext>
      </QueryClientProvider>
    </Provider>,
  );
  await act(async () => {});
  return { navigation, unhandled };
};
