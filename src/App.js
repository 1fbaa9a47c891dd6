import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AdapterContext } from "./adapters/AdapterContext";
import ErrorBoundary from "./components/shell/ErrorBoundary";
import LaunchGate from "./components/shell/LaunchGate";
import ToastHost from "./components/ui/ToastHost";
import queryClient from "./lib/queryClient";
import { persistOptions } from "./lib/queryPersistence";
import RootNavigator from "./navigation/RootNavigator";

/** `children` render above the screens, inside the providers. */
export default function App({ adapters, children }) {
  return (
    <AdapterContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <StatusBar style="dark" />
              <LaunchGate>
                <ErrorBoundary onError={adapters.crashReporter.reportError}>
                  <RootNavigator>{children}</RootNavigator>
                  <ToastHost />
                </ErrorBoundary>
              </LaunchGate>
            </PersistQueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdapterContext>
  );
}
