/**
 * Reports each alarm once. One report goes at a time, so that a long queue
 * leaves the browser's few connections free for the operator's moves.
 */
export default function createSeenReporter(api) {
  const reported = new Set();
  let line = Promise.resolve();
  return (id) => {
    if (reported.has(id)) return;
    reported.add(id);
    line = line
      .then(() => api.post(`/alarms/${id}/events`, { type: "seen" }))
      .catch(() => reported.delete(id));
  };
}
