import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Loader from "~/components/Loader";
import Screen from "~/components/Screen";

import RouteView from "./RouteView";
import useRoute from "./useRoute";

export default function RouteDetail({ navigation, route: { params } }) {
  const { t } = useTranslation("routes");
  const { route, points, problem, isMissing, retry } = useRoute(params.id);
  const showRoutes = () => navigation.popTo("Tabs", { screen: "Routes" });

  const failure = problem && (
    <Banner
      tone="warning"
      title={t("detail.failedTitle")}
      message={problem}
      testID="route-failed"
    >
      <Button label={t("retry")} mode="outlined" onPress={retry} />
    </Banner>
  );

  if (route) {
    return (
      <RouteView
        route={route}
        points={points}
        failure={failure}
        onDeleted={showRoutes}
      />
    );
  }
  return (
    <Screen>
      {isMissing ? (
        <EmptyState
          icon="map-marker-question"
          title={t("detail.missingTitle")}
          message={t("detail.missing")}
          testID="route-missing"
        >
          <Button label={t("detail.allRoutes")} onPress={showRoutes} />
        </EmptyState>
      ) : (
        failure || <Loader />
      )}
    </Screen>
  );
}
