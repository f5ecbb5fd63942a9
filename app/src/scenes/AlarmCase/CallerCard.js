import { formatPhone } from "@mountain-rescue/core/account/phone";
import { isOpen } from "@mountain-rescue/core/alarm/status";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import useCall from "~/hooks/useCall";
import useServices from "~/hooks/useServices";
import AgeRow from "~/scenes/Console/AgeRow";

import { birthOf, languageOf } from "./caseFacts";

const LOW_BATTERY_PCT = 20;

export default function CallerCard({ alarm }) {
  const { t } = useTranslation("console");
  const { connection } = useServices();
  const call = useCall();
  const { caller, batteryPct, language, lastContactAt } = alarm;
  const {
    birthDate,
    medicalNotes,
    emergencyContactPhone: contact,
  } = caller ?? {};
  return (
    <Card title={t("caller")} testID="case-caller">
      <AgeRow
        icon="access-point"
        label={t("facts.lastContact")}
        at={lastContactAt}
      />
      <FactRow
        icon="battery-70"
        label={t("facts.battery")}
        value={batteryPct == null ? t("unknown") : `${batteryPct}%`}
        tone={
          batteryPct != null && batteryPct <= LOW_BATTERY_PCT
            ? "danger"
            : undefined
        }
      />
      <FactRow
        icon="translate"
        label={t("facts.language")}
        value={language ? languageOf(language) : t("unknown")}
      />
      {birthDate && (
        <FactRow
          icon="cake-variant-outline"
          label={t("facts.born")}
          value={birthOf(birthDate, connection.serverNow())}
        />
      )}
      {contact && (
        <FactRow
          icon="account-heart-outline"
          label={t("facts.contact")}
          value={formatPhone(contact)}
          onPress={() => call(contact)}
          actionIcon="phone"
        />
      )}
      {isOpen(alarm.status) && !medicalNotes && (
        <FactRow
          icon="medical-bag"
          label={t("facts.medicalNotes")}
          value={t("facts.noneGiven")}
        />
      )}
    </Card>
  );
}
