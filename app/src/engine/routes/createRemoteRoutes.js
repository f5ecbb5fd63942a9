import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";
import { deleteOnServer, downloadPoints, downloadRoutes } from "./download.js";
import { readRoute, routeOf, validName } from "./record.js";

const NOT_LOADED = { list: null, failed: false };

/** The portal's routes: the shape of the engine's, straight over HTTP. */
export function createRemoteRoutes({ api, session }) {
  const [observable, update] = createObservable(NOT_LOADED);
  let userId = session.getState().user?.id;
  let edits = 0;

  function edit(change) {
    const { list } = observable.getState();
    edits += 1;
    if (list) update({ list: change(list) });
  }

  session.subscribe(({ user }) => {
    if (user?.id === userId) return;
    userId = user?.id;
    edits += 1;
    update(NOT_LOADED);
  });

  const refresh = singleFlight(async () => {
    if (!userId) return;
    const editsBefore = edits;
    try {
      const records = await downloadRoutes(api);
      // The list may predate an edit, or belong to whoever was signed in before.
      if (edits !== editsBefore) return void refresh();
      update({ list: records.map((record) => routeOf(record)), failed: false });
    } catch {
      if (userId) update({ failed: true });
    }
  });

  return {
    ...observable,
    refresh,
    points: (id) => downloadPoints(api, id),

    async rename(id, text) {
      const reply = await api.patch(`/routes/${id}`, { name: validName(text) });
      const renamed = routeOf(readRoute(reply));
      edit((list) => list.map((route) => (route.id === id ? renamed : route)));
    },

    async remove(id) {
      await deleteOnServer(api, id);
      edit((list) => list.filter((route) => route.id !== id));
    },
  };
}
