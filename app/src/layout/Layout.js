import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import { ServicesContext } from "~/hooks/useServices";
import Crash from "~/scenes/Crash";
import { useTheme } from "~/theme";

import Toast from "./Toast";
import useFontsReady from "./useFontsReady";

const paperSettings = { icon: (props) => <Icon {...props} /> };

export default function Layout({ services, children }) {
  const theme = useTheme();
  if (!useFontsReady()) return null;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <PaperProvider theme={theme.paper} settings={paperSettings}>
          {/* The header under it is dark in the light theme, and the reverse. */}
          <StatusBar style={theme.isDark ? "dark" : "light"} />
          <ErrorBoundary FallbackComponent={Crash}>
            <KeyboardAvoidingView behavior="padding" style={styles.app}>
              {children}
            </KeyboardAvoidingView>
          </ErrorBoundary>
          <Toast />
        </PaperProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
