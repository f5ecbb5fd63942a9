import { ALARM, PEOPLE } from "../alarms/alarmRows.js";
import { forOperator } from "../alarms/present.js";
import { oneRow } from "../database/sql.js";
import { isOperator } from "../http/authenticate.js";
import { newAlarmPositions, newRoutePoints } from "../tracks/watching.js";
import { send } from "./socket.js";

const findNewAlarm = oneRow(
  `SELECT ${ALARM}, ${PEOPLE} FROM alarms a WHERE a.id = $1`,
);

function broadcast(peers, event, data) {
  const text = JSON.stringify({ event, data });
  for (const { socket } of peers) send(socket, text);
}

/**
 * What each channel's notice leads to. A notice holds ids: the rows are read here,
 * and each socket's session is checked, before anything is written to it.
 */
export function createDeliveries({ alarmDb, clock, db, rightOfWay }, sockets) {
  const deliverPoints = (read) => async (notice) => {
    if (sockets.operators().length === 0) return;
    const [points, operators] = await Promise.all([
      read(db, notice, clock.now()),
      sockets.admitted(db, sockets.operators()),
    ]);
    for (const point of points) broadcast(operators, "track:point", point);
  };

  return {
    async alarm({ id, userId, status, version, isNew }) {
      const peers = new Set([
        ...sockets.operators(),
        ...sockets.ofUser(userId),
      ]);
      if (peers.size === 0) return;
      const [admitted, row] = await rightOfWay.during(
        Promise.all([
          sockets.admitted(alarmDb, [...peers]),
          isNew && findNewAlarm(alarmDb, id),
        ]),
      );
      const operators = admitted.filter(({ session }) => isOperator(session));
      if (row) broadcast(operators, "alarm:new", forOperator(row, clock.now()));
      broadcast(admitted, "alarm:status", { id, status, version });
    },
    access: ({ userId }) => sockets.admitted(db, sockets.ofUser(userId)),
    positions: deliverPoints(newAlarmPositions),
    points: deliverPoints(newRoutePoints),
  };
}
