import assert from "node:assert/strict";
import { test } from "node:test";

import { runCommand } from "../testing/commandLine.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const COUNT = 4100;
const { server } = await startServerForFile();
const list = () =>
  runCommand(["alarm", "list"], { DATABASE_URL: server.databaseUrl });

test("alarm list prints one JSON array, in order, for no alarms or pages of them", async () => {
  assert.equal((await list()).stdout, "[]\n");

  const { user } = await server.signIn();
  // Three to each instant, so that pages end among alarms of the same time.
  await server.db.query(
    `INSERT INTO alarms (id, user_id, status, version, near_border, called112, tags, people_count,
       press_count, pressed_again, stand_down_pending,
       pressed_at, last_pressed_at, last_contact_at, created_at, updated_at, ended_at)
     SELECT gen_random_uuid(), $1, 'closed', n, false, false, '{}', 1, 1, false, false, t, t, t, t, t, t
     FROM generate_series(0, $2 - 1) n, to_timestamp(n / 3) t ORDER BY n`,
    [user.id, COUNT],
  );
  const { stdout } = await list();
  const alarms = JSON.parse(stdout);
  assert.deepEqual(
    alarms.map(({ version }) => version),
    [...Array(COUNT).keys()],
  );
  assert.ok(stdout === `${JSON.stringify(alarms, null, 2)}\n`);
});
