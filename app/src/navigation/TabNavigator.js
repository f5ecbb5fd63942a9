import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import useServices from "~/hooks/useServices";
import { fonts, useTheme } from "~/theme";

import Header from "./Header";

const Tab = createBottomTabNavigator();

const ICONS = { Home: "home", Routes: "map-marker-path", Profile: "account" };

const RAIL_FROM_WIDTH = 900;
const RAIL = {
  tabBarPosition: "left",
  tabBarVariant: "material",
  tabBarLabelPosition: "below-icon",
};

/** Tabs for `scenes`, given by tab name: at the bottom, or at the side of a wide portal. */
export default function TabNavigator({ scenes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isPhone } = useServices();
  const { width } = useWindowDimensions();
  const hasRail = !isPhone && width >= RAIL_FROM_WIDTH;

  function screenOptions({ route }) {
    const id = route.name.toLowerCase();
    const label = t(`screens.${id}`);
    return {
      title: route.name === "Home" ? t("appName") : label,
      header: ({ options }) => <Header title={options.title} />,
      tabBarLabel: label,
      tabBarAccessibilityLabel: label,
      tabBarButtonTestID: `tab-${id}`,
      tabBarIcon: ({ color }) => (
        <Icon name={ICONS[route.name]} color={color} />
      ),
      tabBarInactiveTintColor: colors.muted,
      tabBarHideOnKeyboard: true,
      tabBarLabelStyle: {
        fontFamily: fonts.semiBold,
        fontSize: 13,
        lineHeight: 18,
      },
      ...(hasRail ? RAIL : { tabBarStyle: { height: 58 + bottom } }),
    };
  }

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {Object.entries(scenes).map(([name, scene]) => (
        <Tab.Screen key={name} name={name} component={scene} />
      ))}
    </Tab.Navigator>
  );
}
