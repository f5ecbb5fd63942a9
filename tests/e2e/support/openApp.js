export const PHONE = { width: 390, height: 780 };
export const TABLET = { width: 1180, height: 820 };

export const DOLOMITES = {
  lat: 46.4983,
  lon: 11.8106,
  accuracyM: 8,
  altitudeM: 2240,
};

const PAGE_REQUEST = /^\/(app|portal|_expo\/|assets\/|favicon|config\.json)/;
const isApiRequest = (url) => !PAGE_REQUEST.test(url.pathname);

/**
 * Opens `url` as one device would. `position` is null for no fix, `permission`
 * is "granted", "denied" or "prompt", and `fakeClock` lets `page.clock` jump.
 * The rest goes to Playwright's context: viewport, locale, colorScheme.
 */
export async function openApp(
  browser,
  url,
  {
    position = DOLOMITES,
    permission = "granted",
    fakeClock = false,
    ...options
  } = {},
) {
  const { origin } = new URL(url);
  const context = await browser.newContext({
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "Europe/Rome",
    ...options,
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);

  // What no test may leave behind: an uncaught error, or a call to a third party.
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.stack));
  page.on("request", (request) => {
    if (
      new URL(request.url()).origin !== origin &&
      request.url().startsWith("http")
    ) {
      faults.push(`Request to ${request.url()}`);
    }
  });

  /** Playwright's own setGeolocation cannot give an altitude. */
  const moveTo = (fix) =>
    devtools.send(
      "Emulation.setGeolocationOverride",
      fix
        ? {
            latitude: fix.lat,
            longitude: fix.lon,
            accuracy: fix.accuracyM ?? 8,
            altitude: fix.altitudeM,
          }
        : {},
    );

  const { browserContextId } = (await devtools.send("Target.getTargetInfo"))
    .targetInfo;
  const browserTools = await browser.newBrowserCDPSession();
  const setPermission = (setting, name = "geolocation") =>
    browserTools.send("Browser.setPermission", {
      permission: { name },
      setting,
      origin,
      browserContextId,
    });

  await setPermission("granted", "clipboard-read");
  await setPermission("granted", "clipboard-write");
  await setPermission(permission);
  await moveTo(position);
  if (fakeClock) {
    await context.clock.install();
    await context.addInitScript(dateFixesByPageClock);
  }
  await context.addInitScript(fakeDialler);
  await page.goto(url);

  return {
    page,
    context,
    faults,
    moveTo,
    setPermission,
    dialled: () => page.evaluate(() => globalThis.dialled),
    /** Fails every API call. Unlike `context.setOffline`, it lets the page reload. */
    cutApi: () => context.route(isApiRequest, (route) => route.abort()),
    restoreApi: () => context.unroute(isApiRequest),
  };
}

function dateFixesByPageClock() {
  Object.defineProperty(globalThis.GeolocationPosition.prototype, "timestamp", {
    get: () => Date.now(),
  });
}

/** Chromium would ask which program places calls, and block the page meanwhile. */
function fakeDialler() {
  globalThis.dialled = [];
  globalThis.navigation?.addEventListener("navigate", (event) => {
    if (!event.destination.url.startsWith("tel:")) return;
    event.preventDefault();
    globalThis.dialled.push(event.destination.url);
  });
}
