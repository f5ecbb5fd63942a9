import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { useTheme } from "~/theme";

import Header from "./Header";

export const Stack = createNativeStackNavigator();

const screenOptions = {
  animation: "none",
  header: ({ options, back, navigation }) => (
    <Header
      title={options.title}
      onBack={back && navigation.goBack}
      actions={options.headerRight?.()}
    />
  ),
};

/** A stack of screens under the blue header. `paths` gives them addresses. */
export default function Navigation({ paths, children }) {
  const { t } = useTranslation();
  const formatter = (options) =>
    [...new Set([options?.title, t("appName")])].filter(Boolean).join(" · ");
  return (
    <NavigationContainer
      theme={useTheme().navigation}
      linking={paths && { prefixes: [], config: paths }}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
