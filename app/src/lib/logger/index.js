// The system's log can be read by whoever holds the phone or a bug report.
const PRIVATE_KEY = /^(lat|lon|latitude|longitude)$|token|phone|notes?$/i;

function printable(key, value) {
  if (PRIVATE_KEY.test(key)) return "[hidden]";
  return value instanceof Error ? `${value.name}: ${value.message}` : value;
}

/** A logger tagged with its area. `debug` is silent outside development. */
export function createLogger(area) {
  const writer = (level) => (message, context) =>
    console[level](
      `${new Date().toISOString()} [${area}] ${message}`,
      JSON.stringify(context, printable) ?? "",
    );
  return {
    debug: __DEV__ ? writer("debug") : () => {},
    info: writer("info"),
    warn: writer("warn"),
    error: writer("error"),
  };
}
