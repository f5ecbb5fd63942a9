import { createRequire } from "node:module";

import { Command } from "commander";

import { SETTINGS_HELP } from "./settingsHelp.js";
import { SetupError } from "./SetupError.js";
import { wholeNumber } from "./wholeNumber.js";

const { description, version } = createRequire(import.meta.url)(
  "../../package.json",
);

const DEMO_OPTION = ["--demo", "use the demo's data, not the real service's"];
const PHONE_ARGUMENT = [
  "<phone...>",
  "in any usual spelling; Italy by default",
];

/** Runs the `mountain-rescue` command with these arguments. */
export async function runCommandLine(args) {
  const program = new Command("mountain-rescue")
    .description(description)
    .version(version)
    .showHelpAfterError("(add --help for usage)")
    .addHelpText("after", SETTINGS_HELP);
  addServe(program);
  addOperator(program);
  addAlarm(program);
  addDatabase(program);
  addSimulate(program);

  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}

/** Loads a command's code only when it runs, so that --help answers at once. */
const action =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](...args);

function addServe(program) {
  program
    .command("serve")
    .description("migrate the database, then serve the API, portal and console")
    .option("--demo", "need no settings, keep data apart and alert nobody")
    .addHelpText("after", SETTINGS_HELP)
    .action(action("./serve.js", "serve"));
}

function addOperator(program) {
  const operator = program
    .command("operator")
    .description("add, remove or list operators, or print a sign-in code");
  operator
    .command("add")
    .description("grant the operator role, creating the account if needed")
    .argument(...PHONE_ARGUMENT)
    .option("--first-name <name>", "shown to colleagues on the case timeline")
    .option("--last-name <name>", "goes with --first-name")
    .option(...DEMO_OPTION)
    .action(action("./operator.js", "addOperator"));
  operator
    .command("remove")
    .description("revoke the operator role at once, keeping the account")
    .argument(...PHONE_ARGUMENT)
    .option(...DEMO_OPTION)
    .action(action("./operator.js", "removeOperator"));
  operator
    .command("code")
    .description("print an operator's sign-in code, for when SMS is down")
    .argument(...PHONE_ARGUMENT)
    .option(...DEMO_OPTION)
    .action(action("./operator.js", "printCode"));
  operator
    .command("list")
    .description("print each operator's number and name")
    .option(...DEMO_OPTION)
    .action(action("./operator.js", "printOperators"));
}

function addAlarm(program) {
  const alarm = program
    .command("alarm")
    .description("list past cases, or export one, as JSON");
  alarm
    .command("list")
    .description("print every alarm")
    .option(...DEMO_OPTION)
    .action(action("./alarm.js", "printAlarms"));
  alarm
    .command("export")
    .description("print one alarm with its events and who read it")
    .argument("<id>", "from `alarm list`")
    .option(...DEMO_OPTION)
    .action(action("./alarm.js", "printAlarm"));
}

function addDatabase(program) {
  program
    .command("backup")
    .description("save the whole database to a file, while the service runs")
    .argument("<file>", "written in pg_dump's custom format")
    .option(...DEMO_OPTION)
    .action(action("./backup.js", "backUp"));
  program
    .command("restore")
    .description("load a backup into a database that is still empty")
    .argument("<file>", "from `backup`")
    .option(...DEMO_OPTION)
    .action(action("./backup.js", "restore"));
}

function addSimulate(program) {
  program
    .command("simulate")
    .description("have pretend walkers raise alarms in the running demo")
    .option("--gpx <file>", "follow this track, not the generated walk")
    .option("--count <walkers>", "how many at once", wholeNumber(1, 100), 1)
    .option(
      "--alarm-after <seconds>",
      "how long they walk on a shared route before the alarm",
      wholeNumber(0, 3600),
      0,
    )
    .option(
      "--duration <seconds>",
      "stop after this long (default: once every case has ended)",
      wholeNumber(0, 43_200),
    )
    .action(action("./simulate/simulate.js", "simulate"));
}
