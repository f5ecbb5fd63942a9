import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Problem from "~/components/Problem";

export default function SaveProfile({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Problem message={form.problem} />
      <Button
        icon="check"
        label={t("save")}
        disabled={!form.isDirty}
        busy={form.busy}
        onPress={form.save}
        testID="profile-save"
      />
    </>
  );
}
