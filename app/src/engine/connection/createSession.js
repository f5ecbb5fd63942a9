import { SECOND } from "@mountain-rescue/core/time";

import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";

const DEVICE_ID_KEY = "device-id";

/** Gives the public `session`, and the upkeep that the connection drives. */
export function createSession(parts) {
  const { api, credentials, secrets, client, decodeToken, newId, log } = parts;
  const [observable, update] = createObservable({
    phase: "loading",
    user: null,
    signInId: null,
    signedOutReason: null,
    unreadable: false,
  });
  const current = () => credentials.getState().signIn;
  let renewing = false;

  credentials.subscribe(({ known, unreadable, signIn, signedOutReason }) => {
    const phase = signIn ? "signedIn" : known ? "signedOut" : "loading";
    const { user = null, signInId = null } = signIn ?? {};
    update({ phase, user, signInId, signedOutReason, unreadable });
  });

  /** Applies a reply only to the sign-in that asked for it. */
  async function amend(asker, changes) {
    if (current()?.signInId !== asker.signInId) return;
    const amended = { ...current(), ...changes };
    if (JSON.stringify(amended) === JSON.stringify(current())) return;
    await credentials.set(amended);
  }

  async function renew(asker) {
    renewing = true;
    try {
      await amend(asker, await api.post("/auth/refresh"));
    } catch ({ code }) {
      log.info("The token was not renewed", { code });
    } finally {
      renewing = false;
    }
  }

  const recheck = singleFlight(async () => {
    const asker = current();
    if (!asker) return;
    try {
      const user = await api.get("/profile");
      // A save or a deletion made meanwhile knows better than this reply.
      if (current() !== asker) return;
      await amend(asker, { user, deleting: Boolean(user.deletionRequestedAt) });
      if (user.role !== decodeToken(asker.token).role) await renew(asker);
    } catch ({ code }) {
      log.debug("The session was not rechecked", { code });
    }
  });

  /** Only the server's word and the server's clock end or renew a session. */
  function onReply({ status, body, token, serverTime }) {
    const signIn = current();
    if (!signIn || signIn.token !== token) return;
    if (status === 401 && body?.code === "signed_out") {
      credentials.set(null, signIn.deleting ? "deleted" : "expired");
    } else if (status < 300 && !renewing) {
      const { iat, exp } = decodeToken(token);
      if (serverTime > ((iat + exp) / 2) * SECOND) renew(signIn);
    }
  }

  async function deviceId() {
    const id = newId();
    try {
      const stored = await secrets.read(DEVICE_ID_KEY);
      if (stored) return stored;
      await secrets.write(DEVICE_ID_KEY, id);
    } catch {
      // A broken keychain must not stop someone signing in to call for help.
    }
    return id;
  }

  const session = {
    ...observable,

    async load() {
      if (credentials.getState().known) return;
      await credentials.sync();
      recheck();
    },

    requestCode: (phone, language) =>
      api.post("/auth/sms/request", { phone, language }),

    async verifyCode(phone, code) {
      const holder =
        client === "portal" ? { client } : { deviceId: await deviceId() };
      const body = { phone, code, ...holder };
      const { token, user } = await api.post("/auth/sms/verify", body);
      const deleting = Boolean(user.deletionRequestedAt);
      await credentials.set({ token, user, deleting, signInId: newId() });
    },

    async saveProfile(fields) {
      const asker = current();
      await amend(asker, { user: await api.put("/profile", fields) });
    },

    /** Takes effect at once, online or not. */
    async signOut() {
      if (!current()) return;
      const { token } = current();
      const cleared = credentials.set(null);
      await api.post("/auth/sign-out", {}, { token }).catch(({ code }) => {
        log.info("The server was not told of the sign-out", { code });
      });
      await cleared;
    },

    /** When deferred, the person stays signed in until their case ends. */
    async requestDeletion() {
      const asker = current();
      // Marked first: if the reply is lost, the 401 that follows still wipes the phone.
      await amend(asker, { deleting: true });
      try {
        const { deferred } = await api.post("/me/deletion");
        if (deferred) await recheck();
        else await credentials.set(null, "deleted");
        return { deferred };
      } catch (error) {
        recheck();
        throw error;
      }
    },
  };

  return { session, recheck, onReply };
}
