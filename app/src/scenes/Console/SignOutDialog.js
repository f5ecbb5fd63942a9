import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useSession } from "~/stores";

import ConsoleDialog from "./ConsoleDialog";
import { discardDrafts, useHasDrafts } from "./drafts";
import useQueue from "./useQueue";

export default function SignOutDialog({ onDismiss }) {
  const { t } = useTranslation("console");
  const { session } = useServices().connection;
  const myId = useSession(({ user }) => user?.id);
  const hasDrafts = useHasDrafts();
  const count = useQueue(
    ({ open }) => open?.filter(({ operatorId }) => operatorId === myId).length,
  );
  const signOut = useAction(async () => {
    await session.signOut();
    discardDrafts();
  });

  return (
    <ConsoleDialog
      title={t("leave.title")}
      message={t("leave.message")}
      problem={signOut.problem}
      confirm={{
        label: t("signOut"),
        icon: "logout",
        busy: signOut.busy,
        onPress: signOut.run,
      }}
      onDismiss={onDismiss}
    >
      {count > 0 && (
        <Banner tone="warning" message={t("leave.cases", { count })} />
      )}
      {hasDrafts && <Banner tone="warning" message={t("leave.drafts")} />}
    </ConsoleDialog>
  );
}
