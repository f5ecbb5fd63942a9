import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import RouteNameDialog from "~/containers/RouteNameDialog";
import RouteStatus from "~/containers/RouteStatus";
import useServices from "~/hooks/useServices";
import { formatDateTime } from "~/i18n/format";

/** A route's name, with the way to change it, its date and its status. */
export default function Heading({ route }) {
  const { t } = useTranslation("routes");
  const { routes } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);

  async function rename(name) {
    await routes.rename(route.id, name);
    setIsRenaming(false);
  }

  return (
    <View style={styles.heading}>
      <View style={styles.name}>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          style={styles.title}
          testID="route-title"
        >
          {route.name}
        </Text>
        <IconButton
          icon="pencil"
          tone="primary"
          label={t("detail.rename")}
          onPress={() => setIsRenaming(true)}
          testID="route-rename"
        />
      </View>
      <View style={styles.subtitle}>
        <Text variant="secondary" tone="muted">
          {formatDateTime(route.startedAt)}
        </Text>
        <RouteStatus route={route} />
      </View>
      {isRenaming && (
        <RouteNameDialog
          title={t("detail.rename")}
          name={route.name}
          onSave={rename}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button is taller than a line of the name.
  heading: { marginTop: -8 },
  name: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingVertical: 4 },
  subtitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
});
