import { useEffect, useState } from "react";

import useServices from "~/hooks/useServices";
import errorMessage from "~/i18n/errorMessage";
import { useRoutes } from "~/stores";

/**
 * A route and its points, with the `problem` that keeps either away. `isMissing`
 * is said only after the list has been fetched again: a link may be newer than it.
 */
export default function useRoute(id) {
  const { routes } = useServices();
  const route = useRoutes(({ list }) => list?.find((item) => item.id === id));
  const listFailed = useRoutes(({ failed }) => failed);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const pointCount = route?.pointCount;

  useEffect(() => {
    let isCurrent = true;
    const settle = (result) =>
      isCurrent && setOutcome({ id, attempt, ...result });
    if (pointCount === undefined) {
      routes.refresh().then(() => settle({ wasSought: true }));
    } else {
      routes.points(id).then(
        (points) => settle({ points }),
        (error) => settle({ problem: errorMessage(error) }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [routes, id, pointCount, attempt]);

  const known =
    outcome?.id === id && outcome.attempt === attempt ? outcome : {};
  const isUnfound = !route && Boolean(known.wasSought);
  return {
    route,
    points: known.points,
    problem:
      isUnfound && listFailed
        ? errorMessage({ code: "unreachable" })
        : known.problem,
    isMissing: isUnfound && !listFailed,
    retry: () => setAttempt(attempt + 1),
  };
}
