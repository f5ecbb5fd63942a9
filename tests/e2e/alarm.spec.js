import { expect, test } from "./support/fixtures.js";
import {
  holdToSend,
  pressAndConfirm,
  pressHold,
  raiseAlarm,
  saveProfile,
  signIn,
} from "./support/steps.js";

const FAKE_CLOCK = { fakeClock: true };
const ZERMATT = { lat: 46.0207, lon: 7.7491 };

const statusOf = (page) => page.getByTestId("alarm-status");
const storedAlarms = async (server) =>
  (await server.db.query("SELECT * FROM alarms")).rows;

test("check 1: a new install verifies the number, saves the profile and reaches Home", async ({
  open,
  server,
}) => {
  const { page } = await open("/app");
  await signIn(page, server, server.newPhone());
  await saveProfile(page);

  await expect(page.getByTestId("home-position")).toContainText("Position");
  await expect(page.getByTestId("home-track")).toContainText("Track me");
  await expect(page.getByTestId("home-alarm")).toContainText("Alarm");
  await page.getByTestId("tab-routes").click();
  await expect(page.getByText("No routes yet – start Track me")).toBeVisible();
});

test("check 3: without location permission Alarm is blocked, with settings and 112", async ({
  openPhone,
}) => {
  const { page, dialled } = await openPhone({ permission: "denied" });
  await page.getByTestId("home-alarm").click();
  await expect(page.getByTestId("location-blocked")).toBeVisible();
  await expect(page.getByTestId("location-settings")).toBeVisible();
  await page.getByTestId("call-112").click();
  await expect.poll(dialled).toEqual(["tel:112"]);
});

test("check 8: a five-second hold reaches the queue and comes back as received", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([openPhone(), openConsole()]);
  await phone.page.getByTestId("home-alarm").click();
  await expect(
    phone.page.getByText("Have you already called 112?"),
  ).toBeVisible();
  await phone.page.getByTestId("alarm-called-yes").click();
  await phone.page.getByTestId("alarm-tag-injured").click();
  await phone.page.getByTestId("alarm-people-more").click();
  await holdToSend(phone.page);

  const row = desk.page.getByTestId("queue-row");
  await expect(row).toContainText("Injured");
  await expect(row).toContainText("2 people");
  await expect(statusOf(phone.page)).toHaveText("Received by centre");
});

test("check 9: the user sees each of the operator's actions, in order", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([
    openPhone(FAKE_CLOCK),
    openConsole(),
  ]);
  await raiseAlarm(phone.page, FAKE_CLOCK);
  await desk.page.getByTestId("queue-row").click();

  await desk.page.getByTestId("case-acknowledge").click();
  await expect(statusOf(phone.page)).toHaveText("Operator assigned");
  await pressAndConfirm(desk.page, "case-verify");
  await expect(statusOf(phone.page)).toHaveText("Position verified");
  await pressAndConfirm(desk.page, "case-forward");
  await expect(statusOf(phone.page)).toHaveText(/^Forwarded to .*Trentino/);
  await desk.page.getByTestId("case-close").click();
  await desk.page.getByTestId("close-reason-rescued").click();
  await desk.page.getByTestId("dialog-confirm").click();

  await expect(phone.page.getByTestId("alarm-step")).toHaveText([
    "Sending",
    "Sent",
    "Received by centre",
    "Operator assigned",
    "Position verified",
    /^Forwarded to /,
    "Closed: Rescued",
  ]);
  await phone.page.getByTestId("alarm-done").click();
  await expect(phone.page.getByTestId("home-alarm")).toContainText(
    "After calling 112",
  );
});

test("check 10: Cancel shows as cancelled on both sides", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([
    openPhone(FAKE_CLOCK),
    openConsole(),
  ]);
  await raiseAlarm(phone.page, FAKE_CLOCK);
  await desk.page.getByTestId("queue-row").click();
  await pressAndConfirm(phone.page, "alarm-cancel");

  await expect(statusOf(phone.page)).toHaveText("Cancelled");
  await expect(desk.page.getByTestId("case-status")).toContainText("Cancelled");
  await expect(desk.page.getByTestId("queue-row")).toHaveCount(0);
});

test("check 11: abroad, the border warning shows and Send still works", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([
    openPhone({ ...FAKE_CLOCK, position: ZERMATT }),
    openConsole(),
  ]);
  await phone.page.getByTestId("home-alarm").click();
  await phone.page.getByTestId("alarm-called-yes").click();
  await expect(phone.page.getByTestId("alarm-border-warning")).toContainText(
    "outside Italy",
  );
  await holdToSend(phone.page, FAKE_CLOCK);

  await expect(desk.page.getByTestId("queue-row")).toContainText(
    /outside Italy/i,
  );
  await expect(statusOf(phone.page)).toHaveText("Received by centre");
});

test("check 12: an offline alarm retries, and goes by itself when data returns", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, desk] = await Promise.all([
    openPhone(FAKE_CLOCK),
    openConsole(),
  ]);
  await phone.context.setOffline(true);
  await raiseAlarm(phone.page, FAKE_CLOCK);
  await expect(statusOf(phone.page)).toHaveText(
    "Not sent – no data coverage, keep calling 112",
  );
  await phone.page.clock.fastForward(10_000);
  await expect(phone.page.getByTestId("alarm-advice")).toContainText(
    /\d tries so far/,
  );
  await expect(desk.page.getByTestId("queue-row")).toHaveCount(0);

  await phone.context.setOffline(false);
  await expect(desk.page.getByTestId("queue-row")).toHaveCount(1);
  await expect(statusOf(phone.page)).toHaveText("Received by centre");
});

test("a short press sends nothing, and a drifting finger still sends", async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone(FAKE_CLOCK);
  await page.getByTestId("home-alarm").click();
  await page.getByTestId("alarm-called-yes").click();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await pressHold(page);
  await page.clock.runFor(4900);
  await page.mouse.up();
  await page.clock.runFor(2000);
  await expect(page.getByTestId("alarm-hold")).toContainText("Not sent");
  expect(await storedAlarms(server)).toEqual([]);

  await pressHold(page);
  await page.mouse.move(30, 300, { steps: 4 });
  await page.clock.runFor(5000);
  await page.clock.resume();
  await expect(statusOf(page)).toHaveText("Sent");
});

test("a keyboard sends the alarm without holding", async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByTestId("home-alarm").click();
  await page.getByTestId("alarm-called-yes").click();
  await page.getByTestId("alarm-tag-lost").press("Space");
  await expect(page.getByTestId("alarm-tag-lost")).toBeChecked();
  await page.getByTestId("alarm-hold").press("Enter");
  await page.getByTestId("dialog-confirm").press("Enter");
  await expect(statusOf(page)).toHaveText("Sent");
});

test("an alarm needs no profile", async ({ open, server }) => {
  const { page } = await open("/app", FAKE_CLOCK);
  await signIn(page, server, server.newPhone());
  await page.getByTestId("profile-setup-alarm").click();
  await page.getByTestId("alarm-called-yes").click();
  await holdToSend(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText("Sent");
});

test("after 30 seconds with no operator the user is told to call 112", async ({
  openPhone,
}) => {
  const { page } = await openPhone(FAKE_CLOCK);
  await raiseAlarm(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText("Sent");
  await page.clock.fastForward(30_000);
  await expect(page.getByTestId("alarm-untaken")).toContainText("Call 112");
});

test("a finger's hold sends, and lifting it does not press Cancel", async ({
  openPhone,
}) => {
  const { page, context } = await openPhone({
    ...FAKE_CLOCK,
    hasTouch: true,
    isMobile: true,
  });
  await page.getByTestId("home-alarm").tap();
  await page.getByTestId("alarm-called-yes").tap();
  const { x, y, height } = await page.getByTestId("alarm-hold").boundingBox();
  const screen = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });

  await touch("touchStart", { x: x + 50, y: y + height - 30 });
  await touch("touchMove", { x: x + 120, y: y + height - 20 });
  await expect(page.getByTestId("alarm-hold")).toContainText("Keep holding");
  await page.clock.fastForward(5000);
  await expect(page.getByTestId("alarm-cancel")).toBeVisible();
  await touch("touchEnd");
  await expect(statusOf(page)).toHaveText("Sent");
  await expect(page.getByTestId("dialog-confirm")).toBeHidden();
});
