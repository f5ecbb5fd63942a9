import { SECOND } from "@mountain-rescue/core/time";
import { createSigner, createVerifier } from "fast-jwt";
import { FifoMap } from "toad-cache";

const seconds = (ms) => Math.floor(ms / SECOND);

/** Signs and reads JWTs. A token only names a session: the database has the last word. */
export async function createTokens(db, configuredSecret) {
  const key =
    configuredSecret ??
    (await db.query("SELECT secret FROM signing_key")).rows[0].secret;
  const sign = createSigner({ key, algorithm: "HS256" });
  const verify = createVerifier({
    key,
    algorithms: ["HS256"],
    ignoreExpiration: true, // Checked below, on the server's own clock.
  });
  // The signature is a fifth of the cost of each upload. fast-jwt's own cache hashes
  // each token, which costs nearly as much.
  const verified = new FifoMap(10_000);

  function claimOf(token) {
    const { sid, sub, client, exp } = verify(token);
    const claim = { id: sid, userId: sub, client, expiresAt: exp * SECOND };
    verified.set(token, claim);
    return claim;
  }

  return {
    issue: ({ id, userId, role, client, expiresAt }, now) =>
      sign({
        sub: userId,
        role,
        sid: id,
        client,
        iat: seconds(now),
        exp: seconds(expiresAt),
      }),

    /** The session that a token claims, or null if it is not ours or has expired. */
    read(token, now) {
      try {
        const claim = verified.get(token) ?? claimOf(token);
        return claim.expiresAt > now ? claim : null;
      } catch {
        return null;
      }
    },
  };
}
