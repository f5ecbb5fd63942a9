import useServerNow from "./useServerNow";

/** The time `since` an ISO date, as words inside a Text. Only this redraws. */
export default function Ticking({ since, format }) {
  return format(useServerNow() - Date.parse(since));
}
