import { buildWeb } from "./build/buildWeb.js";
import { main } from "./setup/run.js";

await main(buildWeb);
