import { list } from "@mountain-rescue/core/schemas/parts";
import { trackPoint } from "@mountain-rescue/core/schemas/routes";

import { oneRow } from "../../database/sql.js";
import { notFound, notPermitted } from "../../http/errors.js";
import { alarmTrack } from "../watching.js";

const findAlarm = oneRow(
  "SELECT ended_at IS NULL AS open FROM alarms WHERE id = $1",
);

export default {
  method: "GET",
  url: "/alarms/:id/track",
  config: { access: "operator" },
  schema: {
    summary: "Read an open alarm's track, from 2 hours before the press",
    response: { 200: list(trackPoint) },
  },
  async handler({ db, params, server }) {
    const alarm = await findAlarm(db, params.id);
    if (!alarm) throw notFound();
    if (!alarm.open) throw notPermitted();
    return alarmTrack(db, params.id, server.clock.now());
  },
};
