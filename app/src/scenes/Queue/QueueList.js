import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import useQueue from "~/scenes/Console/useQueue";
import useReportSeen from "~/scenes/Console/useReportSeen";

import AlarmRow from "./AlarmRow";
import EndedCases from "./EndedCases";
import NoAlarms from "./NoAlarms";
import OperatorBar from "./OperatorBar";
import SectionTitle from "./SectionTitle";
import SharedRoutes from "./SharedRoutes";
import useRowsInView from "./useRowsInView";

const LOOK_EVERY_MS = 200;

/** One page and no tabs, so that nothing an operator opens can hide an alarm. */
export default function QueueList({ selectedId, onOpen }) {
  const { t } = useTranslation("console");
  const open = useQueue((queue) => queue.open);
  const standDown = useQueue((queue) => queue.standDown);
  const { frameRef, rowRef, isInView } = useRowsInView();
  const look = useReportSeen(open ?? [], isInView);

  const rowsOf = (alarms, testID) =>
    alarms.map((alarm) => (
      <AlarmRow
        key={alarm.id}
        alarm={alarm}
        selected={alarm.id === selectedId}
        onOpen={onOpen}
        rowRef={rowRef}
        testID={testID}
      />
    ));

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <ScrollView
        onScroll={look}
        scrollEventThrottle={LOOK_EVERY_MS}
        testID="queue"
      >
        <OperatorBar />
        {standDown.length > 0 && (
          <SectionTitle title={t("queue.standDown")} count={standDown.length} />
        )}
        {rowsOf(standDown, "stand-down-row")}
        <SectionTitle title={t("queue.open")} count={open?.length} />
        {open?.length ? rowsOf(open, "queue-row") : <NoAlarms />}
        <SharedRoutes selectedId={selectedId} onOpen={onOpen} />
        <EndedCases selectedId={selectedId} onOpen={onOpen} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
