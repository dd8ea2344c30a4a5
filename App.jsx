import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import SessionQueryProvider from "./app/components/SessionQueryProvider";
import DialogHost from "./app/components/ui/DialogHost";
import ErrorBoundary from "./app/components/ui/ErrorBoundary";
import ToastHost from "./app/components/ui/ToastHost";
import { useAppStartup } from "./app/hooks/useAppStartup";
import { ServicesContext } from "./app/hooks/useServices";
import i18n from "./app/locales";
import RootNavigator from "./app/navigation/RootNavigator";
import { useSessionStore } from "./app/stores/sessionStore";

SplashScreen.preventAutoHideAsync();

/** `services` holds the API address and the device adapters. `children` replaces the navigator. */
const App = ({ services, children = <RootNavigator /> }) => {
  const isReady = useAppStartup(services);
  const sessionId = useSessionStore((state) => state.session?.id);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="dark" />
            <ErrorBoundary>
              <SessionQueryProvider key={sessionId} sessionId={sessionId}>
                {children}
              </SessionQueryProvider>
              <DialogHost />
              <ToastHost />
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
