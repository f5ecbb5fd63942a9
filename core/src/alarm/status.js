/** The statuses in which the server holds an alarm open, in order. */
export const OPEN_STATUSES = [
  "sent",
  "received",
  "acknowledged",
  "verified",
  "forwarded",
];
export const ENDED_STATUSES = ["closed", "cancelled"];

export const TAGS = ["injured", "lost", "stuck", "other"];

export const isOpen = (status) => OPEN_STATUSES.includes(status);
export const hasEnded = (status) => ENDED_STATUSES.includes(status);
export const isUnacknowledged = (status) =>
  status === "sent" || status === "received";
