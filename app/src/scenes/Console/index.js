import { StackActions } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import useServices from "~/hooks/useServices";
import { useStayAwake } from "~/lib/keep-awake";
import Header from "~/navigation/Header";
import Header112 from "~/navigation/Header112";
import QueueList from "~/scenes/Queue/QueueList";
import { createStyles } from "~/theme";

import AttentionBar from "./AttentionBar";
import FeedChip from "./FeedChip";
import useOpen from "./useOpen";
import usePanes from "./usePanes";
import useQueue from "./useQueue";
import Waiting from "./Waiting";
import Warnings from "./Warnings";

/** What every console screen sits in: the header, the warnings and the queue. */
export default function Console({ state, navigation, children }) {
  const styles = useStyles();
  const { t } = useTranslation("console");
  const { isPhone, connection } = useServices();
  const { isQueueBeside, queueWidth } = usePanes();
  const { bottom, left, right } = useSafeAreaInsets();
  const isForbidden = useQueue((queue) => queue.forbidden);
  const open = useOpen(navigation);
  useStayAwake(true);

  const { name, params } = state.routes[state.index];
  const hasBack = !isQueueBeside && name !== "Queue";
  const insets = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={styles.page}>
      <Header
        title={t(isQueueBeside ? "titles.Console" : `titles.${name}`)}
        onBack={
          hasBack
            ? () => navigation.dispatch(StackActions.popToTop())
            : undefined
        }
        actions={
          <>
            {!isForbidden && <FeedChip />}
            {isPhone && <Header112 />}
          </>
        }
      />
      {isForbidden ? (
        <EmptyState
          icon="lock"
          tone="danger"
          title={t("error.not_permitted")}
          message={t("notOperator")}
        >
          <Button
            label={t("signOut")}
            onPress={() => connection.session.signOut()}
          />
        </EmptyState>
      ) : (
        <Waiting shownId={params?.id}>
          <View style={[styles.page, insets]}>
            <Warnings />
            <View style={styles.panes}>
              {isQueueBeside && (
                <View style={[styles.queue, { width: queueWidth }]}>
                  <QueueList selectedId={params?.id} onOpen={open} />
                </View>
              )}
              <View style={styles.page}>{children}</View>
            </View>
            <AttentionBar onOpen={open} />
          </View>
        </Waiting>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  panes: { flex: 1, flexDirection: "row" },
  queue: { borderRightWidth: 1, borderRightColor: colors.divider },
}));
