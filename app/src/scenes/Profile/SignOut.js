import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Problem from "~/components/Problem";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useAlarm } from "~/stores";

/** A phone always asks first, since signing out switches its alarm off. */
export default function SignOut() {
  const { t } = useTranslation("profile");
  const { isPhone, connection, hasUnsent } = useServices();
  const isAlarmOpen = useAlarm(({ current }) => current?.phase === "open");
  const [question, setQuestion] = useState(null);
  const signOut = useAction(() => connection.session.signOut());
  const ask = useAction(async () => setQuestion({ unsent: await hasUnsent() }));
  const first = isPhone ? ask : signOut;

  return (
    <>
      <Button
        label={t("signOut")}
        icon="logout"
        mode="outlined"
        busy={first.busy}
        onPress={first.run}
        testID="profile-sign-out"
      />
      <Problem message={first.problem} />
      {question && (
        <Dialog
          title={t("leave.title")}
          message={t("leave.message")}
          problem={signOut.problem}
          confirm={{
            label: t("signOut"),
            tone: "closing",
            busy: signOut.busy,
            onPress: signOut.run,
          }}
          dismissLabel={t("leave.stay")}
          onDismiss={() => setQuestion(null)}
        >
          {isAlarmOpen && <Banner tone="danger" title={t("leave.openAlarm")} />}
          {question.unsent && (
            <Banner
              tone="warning"
              title={t("leave.unsentTitle")}
              message={t("leave.unsent")}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
