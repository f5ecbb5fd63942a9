import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Loader from "~/components/Loader";
import Screen from "~/components/Screen";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useRoutes } from "~/stores";

import RouteList from "./RouteList";

export default function Routes() {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const { isPhone, routes } = useServices();
  const { list, failed } = useRoutes();
  const refresh = useAction(() => routes.refresh());

  useFocusEffect(useCallback(() => void routes.refresh(), [routes]));

  const failure = failed && (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t("list.stale")}
      style={list?.length > 0 && styles.failure}
      testID="routes-failed"
    >
      <Button
        label={t("retry")}
        mode="outlined"
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </Banner>
  );

  if (list?.length > 0) {
    return (
      <RouteList
        routes={list}
        header={failure || null}
        onOpen={({ id }) => navigation.navigate("RouteDetail", { id })}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
      />
    );
  }

  return (
    <Screen>
      {failure}
      {!list && !failed && <Loader />}
      {list && (
        <EmptyState
          icon="map-marker-path"
          title={t("list.empty")}
          message={isPhone ? null : t("list.emptyPortal")}
          testID="routes-empty"
        >
          {isPhone && (
            <Button
              label={t("screens.trackMe")}
              icon="hiking"
              tone="success"
              onPress={() => navigation.navigate("TrackMe")}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { margin: 16 } });
