import "./global.css";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { KeyboardProvider } from "./src/components/ui/keyboard";
import { ToastHost } from "./src/components/ui/ToastHost";
import { SessionGate } from "./src/navigation/SessionGate";
import { persistor, store } from "./src/redux/store";
import { persistOptions, queryClient } from "./src/services/queryCache";
import { restoreSession } from "./src/redux/effects/session";
import { chooseWithSpace } from "./src/services/keys";

chooseWithSpace();

const App = () => (
  <SafeAreaProvider>
    <StatusBar style="dark" />
    <ErrorBoundary>
      <Provider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={restoreSession}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <KeyboardProvider>
              <SessionGate />
              <ToastHost />
            </KeyboardProvider>
          </PersistQueryClientProvider>
        </PersistGate>
      </Provider>
    </ErrorBoundary>
  </SafeAreaProvider>
);

export default App;
