const WRITES_IN_FLIGHT = 2;
// A group's replies take one turn of the event loop, which an alarm may have to wait out.
const GROUP_MAX_BATCHES = 64;
const GROUP_MAX_POINTS = 2000;
const QUEUE_MAX_BATCHES = 4000;
const QUEUE_MAX_POINTS = 100_000;

/**
 * Group commit with no timer: a free writer takes whatever has queued. An idle
 * server adds no wait, and a busy one shares each flush of the disk among many.
 * `write(batches)` gives a result for each; `mayBeOneBatch(error)` says whether a
 * failure could be the fault of a single batch.
 */
export function createGroupCommit({ write, mayBeOneBatch }) {
  const queue = [];
  let queuedPoints = 0;
  let writers = 0;

  function takeGroup() {
    let count = 0;
    let points = 0;
    while (
      count < Math.min(queue.length, GROUP_MAX_BATCHES) &&
      points < GROUP_MAX_POINTS
    ) {
      points += queue[count++].batch.points.length;
    }
    queuedPoints -= points;
    return queue.splice(0, count);
  }

  async function commit(group) {
    try {
      const results = await write(group.map(({ batch }) => batch));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (group.length > 1 && mayBeOneBatch(error)) {
        for (const entry of group) await commit([entry]);
      } else {
        // The database is away. Those behind need not each wait to find that out.
        const failed = mayBeOneBatch(error) ? group : [...group, ...takeAll()];
        for (const { reject } of failed) reject(error);
      }
    }
  }

  function takeAll() {
    queuedPoints = 0;
    return queue.splice(0);
  }

  async function runWriter() {
    writers++;
    while (queue.length > 0) await commit(takeGroup());
    writers--;
  }

  return {
    queuedPoints: () => queuedPoints,
    isFull: () =>
      queue.length >= QUEUE_MAX_BATCHES || queuedPoints >= QUEUE_MAX_POINTS,
    add: (batch) =>
      new Promise((resolve, reject) => {
        queue.push({ batch, resolve, reject });
        queuedPoints += batch.points.length;
        if (writers < WRITES_IN_FLIGHT) runWriter();
      }),
  };
}
