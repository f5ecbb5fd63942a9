import { SECOND } from "@mountain-rescue/core/time";
import { createSigner, createVerifier } from "fast-jwt";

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
    // Uncached, the signature is a fifth of the cost of each upload.
    cache: 10_000,
  });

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
        const { sid, sub, client, exp } = verify(token);
        const expiresAt = exp * SECOND;
        return expiresAt > now
          ? { id: sid, userId: sub, client, expiresAt }
          : null;
      } catch {
        return null;
      }
    },
  };
}
