import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";

import { createGatewaySender } from "./gatewaySender.js";

async function startGateway(t, status) {
  const requests = [];
  const gateway = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status, { location: "/sign-in" }).end();
  }).listen(0, "127.0.0.1");
  await once(gateway, "listening");
  t.after(() => gateway.close());
  const host = `127.0.0.1:${gateway.address().port}`;
  return {
    requests,
    sender: createGatewaySender(
      `http://desk:p%40ss@${host}/send?to={to}&text={text}`,
    ),
  };
}

test("fills the address in, encoded, and signs in with its user and password", async (t) => {
  const { requests, sender } = await startGateway(t, 202);
  await sender.send("+393471234567", "è 1 & {to} $&");
  const query = new URLSearchParams(requests[0].url.split("?")[1]);
  assert.deepEqual(Object.fromEntries(query), {
    to: "+393471234567",
    text: "è 1 & {to} $&",
  });
  assert.equal(requests[0].headers.authorization, `Basic ${btoa("desk:p@ss")}`);
});

for (const status of [302, 500]) {
  test(`a ${status} is a failure, whose message holds no number`, async (t) => {
    const { sender } = await startGateway(t, status);
    await assert.rejects(sender.send("+393471234567", "x"), {
      message: `The SMS gateway answered ${status}`,
    });
  });
}
