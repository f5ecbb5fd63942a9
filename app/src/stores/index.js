export { useConnectivity } from "./connectivity";
export {
  mirror,
  useAlarm,
  useFixes,
  useRecorder,
  useRoutes,
  useSession,
} from "./mirrors";
export { raiseToast, showToast, useToast } from "./toast";
