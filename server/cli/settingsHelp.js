export const SETTINGS_HELP = `
Settings (environment variables):
  HOST, PORT             where to listen (127.0.0.1, 3000)
  DATABASE_URL           PostgreSQL (default: a private cluster in DATA_DIR)
  DATA_DIR               (default: your data folder; root: /var/lib/mountain-rescue)
  SMS_GATEWAY_URL        HTTP GET address with {to} and {text}; serve needs it
  SMS_LIMIT_PER_ADDRESS  code requests an hour from one network address (100)
  SMS_LIMIT_TOTAL        code requests an hour in all (5000)
  ON_CALL_PHONES         comma-separated numbers to page; serve needs them
  ESCALATE_AFTER_S       seconds that an alarm waits before they are paged (60)
  RESCUE_BODIES_FILE     JSON list of rescue bodies, provinces and numbers
  MAP_TILE_URL           web map tiles, with {z}, {x} and {y} (default: none)
  MAP_ATTRIBUTION        the credit that the tile provider asks for
  BROWSER_APP            1 serves the phone app at /app (on in the demo)
  JWT_SECRET             signing key (default: one kept in the database)
  TRUST_PROXY            the proxies' addresses, or 1 for any private address
  METRICS_TOKEN          Bearer token for /metrics
  WEB_DIR                the web build (default: the package's dist/)

To try it:
  mountain-rescue serve --demo
  mountain-rescue simulate --count 5    (in a second terminal)`;
