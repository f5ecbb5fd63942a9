import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import IconLine from "~/components/IconLine";
import Text from "~/components/Text";
import useServices from "~/hooks/useServices";

const LIMITS = {
  call112: "phone",
  italyOnly: "map-marker-radius",
  needs: "satellite-variant",
};

export default function Intro() {
  const { t } = useTranslation("signIn");
  const { isPhone } = useServices();
  return (
    <>
      <Text variant="display" role="heading" aria-level={2}>
        {t("welcome")}
      </Text>
      <Text>{t(isPhone ? "purpose" : "portalPurpose")}</Text>
      <Card>
        {Object.entries(LIMITS).map(([limit, icon]) => (
          <IconLine
            key={limit}
            icon={icon}
            variant="secondary"
            text={t(`limits.${limit}`)}
          />
        ))}
      </Card>
    </>
  );
}
