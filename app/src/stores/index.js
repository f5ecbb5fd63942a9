export { useConnectivity } from "./connectivity";
export {
  mirror,
  useAlarm,
  useFixes,
  useRecorder,
  useRoutes,
  useSession,
} from "./mirrors";
export { showToast, useToast } from "./toast";
