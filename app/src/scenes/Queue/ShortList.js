import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import errorMessage from "~/i18n/errorMessage";

import SectionTitle from "./SectionTitle";

const SHOWN_AT_FIRST = 5;

/** A section under the alarms, kept short until the operator asks for all. */
export default function ShortList({ title, query, empty, renderRow }) {
  const { t } = useTranslation("console");
  const [showsAll, setShowsAll] = useState(false);
  const { data: items = [], error, isPending } = query;
  let note = items.length === 0 && empty;
  if (isPending) note = t("loading");
  if (error) note = t("outOfDate", { problem: errorMessage(error) });

  return (
    <>
      <SectionTitle title={title} count={items.length} />
      {note && (
        <Text
          variant="secondary"
          tone={error ? "danger" : "muted"}
          style={styles.note}
        >
          {note}
        </Text>
      )}
      {(showsAll ? items : items.slice(0, SHOWN_AT_FIRST)).map(renderRow)}
      {items.length > SHOWN_AT_FIRST && (
        <Button
          mode="text"
          label={
            showsAll
              ? t("queue.showFewer")
              : t("queue.showAll", { total: items.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 16, paddingBottom: 8 },
});
