import { useWindowDimensions } from "react-native";

const QUEUE_BESIDE_FROM = 760;
const TWO_COLUMNS_FROM = 1160;
const MAP_SHARE = 0.42;

/** What fits: the queue beside the case, and the case in two columns. */
export default function usePanes() {
  const { width, height } = useWindowDimensions();
  return {
    isQueueBeside: width >= QUEUE_BESIDE_FROM,
    hasTwoColumns: width >= TWO_COLUMNS_FROM,
    mapHeight: Math.round(Math.max(260, height * MAP_SHARE)),
    queueWidth: width >= TWO_COLUMNS_FROM ? 380 : 320,
  };
}
