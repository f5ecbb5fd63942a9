import { SECOND } from "@mountain-rescue/core/time";

import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";
import { createTimer } from "../support/timer.js";

const KEYCHAIN_RETRY_MS = 2 * SECOND;

/**
 * The sign-in, `{token, user, signInId, deleting}`, in memory and in the
 * keychain. Memory leads: a keychain that fails is tried again, and its
 * failure never signs anyone out.
 */
export function createCredentials({ clock, secrets, client, log }) {
  const key = `${client}-session`;
  const [observable, update] = createObservable({
    known: false,
    unreadable: false,
    signIn: null,
    signedOutReason: null,
  });
  const retry = createTimer(clock, () => sync());
  let unsaved = false;
  let endedSignInId;

  const read = async () => JSON.parse((await secrets.read(key)) ?? "null");

  async function restore() {
    const signIn = await read();
    if (observable.getState().known) return;
    update({ known: true, unreadable: false, signIn });
  }

  async function save() {
    const { signIn } = observable.getState();
    if (signIn) await secrets.write(key, JSON.stringify(signIn));
    // Another tab may have signed in since.
    else if ((await read())?.signInId === endedSignInId) {
      await secrets.remove(key);
    }
    unsaved = signIn !== observable.getState().signIn;
  }

  const sync = singleFlight(async () => {
    try {
      if (!observable.getState().known) await restore();
      if (unsaved) await save();
    } catch (error) {
      log.warn("The keychain is unavailable", { error: error.name });
      update({ unreadable: !observable.getState().known });
      retry.set(KEYCHAIN_RETRY_MS);
    }
  });

  function set(signIn, signedOutReason = null) {
    endedSignInId = observable.getState().signIn?.signInId;
    unsaved = true;
    update({ known: true, unreadable: false, signIn, signedOutReason });
    return sync();
  }

  return { ...observable, sync, set };
}
