import { startServerForFile } from "./startServerForFile.js";
import { raise } from "./steps.js";

/** A server with two operators, whose sessions outlast any wait, and a source of new cases. */
export async function startDeskForFile() {
  const { clock, server } = await startServerForFile();
  const signIn = (firstName) =>
    server.signInOperator({ client: "device", profile: { firstName } });

  return {
    clock,
    server,
    marco: await signIn("Marco"),
    giulia: await signIn("Giulia"),
    async newCase(fields) {
      const person = await server.signIn({ profile: { medicalNotes: "Asma" } });
      return { person, id: (await raise(person, fields)).id };
    },
  };
}
