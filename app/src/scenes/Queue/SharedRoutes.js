import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import { formatAgo } from "~/i18n/format";
import { nameOf } from "~/scenes/Console/describe";
import Ticking from "~/scenes/Console/Ticking";
import useSharedRoutes from "~/scenes/Console/useSharedRoutes";

import ShortList from "./ShortList";

export default function SharedRoutes({ selectedId, onOpen }) {
  const { t } = useTranslation("console");
  return (
    <ShortList
      title={t("queue.shared")}
      empty={t("queue.noShared")}
      query={useSharedRoutes()}
      renderRow={({ id, name, caller, latest }) => (
        <ListRow
          key={id}
          icon="hiking"
          title={nameOf(caller)}
          detail={name}
          figure={
            latest && <Ticking since={latest.timestamp} format={formatAgo} />
          }
          selected={id === selectedId}
          onPress={() => onOpen("SharedRoute", id)}
          testID="shared-row"
        />
      )}
    />
  );
}
