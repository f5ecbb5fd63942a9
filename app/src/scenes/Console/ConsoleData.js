import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { createQueueFeed } from "~/engine/console/createQueueFeed";
import { systemClock } from "~/engine/systemClock";
import useServices from "~/hooks/useServices";

import createSeenReporter from "./createSeenReporter";
import { FeedContext } from "./useQueue";
import { SeenContext } from "./useReportSeen";

const RETRY_EVERY_MS = 5000;

function createSources(connection) {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        // A query's key is the parts of its address.
        queryFn: ({ queryKey }) => connection.api.get(`/${queryKey.join("/")}`),
        networkMode: "always",
        retry: false,
        refetchInterval: ({ state }) => (state.error ? RETRY_EVERY_MS : false),
        // Medical notes and tracks leave memory with the screen that showed them.
        gcTime: 0,
      },
    },
  });
  return {
    queries,
    feed: createQueueFeed({ connection, clock: systemClock }),
    reportSeen: createSeenReporter(connection.api),
  };
}

/** Everything that the console reads from the server, for one sign-in. */
export default function ConsoleData({ children }) {
  const { connection } = useServices();
  const [{ queries, feed, reportSeen }] = useState(() =>
    createSources(connection),
  );

  useEffect(() => {
    feed.start();
    const stopListening = connection.socket.on("open", () =>
      queries.invalidateQueries(),
    );
    return () => {
      stopListening();
      feed.stop();
    };
  }, [connection, feed, queries]);

  return (
    <QueryClientProvider client={queries}>
      <FeedContext value={feed}>
        <SeenContext value={reportSeen}>{children}</SeenContext>
      </FeedContext>
    </QueryClientProvider>
  );
}
