import { lazy } from "react";

// Few people change the country, so a browser fetches the list only for them.
export default lazy(() => import("./CountrySheet"));
