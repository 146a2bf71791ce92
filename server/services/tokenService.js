import { createHmac, subtle, timingSafeEqual } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export const createTokenService = async ({ settings, secret, now }) => {
  /** A keyed hash. The purpose keeps one made for one use from standing for another. */
  const digest = (purpose, text) =>
    createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');

  const accessKey = await subtle.importKey(
    'raw',
    Buffer.from(digest('access', '')),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  // Derived, not stored: the current token can be given again, yet the database holds none.
  const refreshToken = (sessionId, generation) =>
    `${sessionId}.${generation}.${digest('refresh', `${sessionId}.${generation}`)}`;

  return {
    digest,
    refreshToken,

    /** `{sessionId, generation}`, or null for a token that was never issued. */
    readRefreshToken: (token) => {
      const [sessionId, generation] = token.split('.');
      const [given, genuine] = [token, refreshToken(sessionId, generation)].map((text) =>
        Buffer.from(text),
      );
      const issued = given.length === genuine.length && timingSafeEqual(given, genuine);
      return issued ? { sessionId, generation: Number(generation) } : null;
    },

    accessToken: (claims) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: ALGORITHM })
        .setExpirationTime(Math.ceil(now() / 1000) + settings.ACCESS_TOKEN_SECONDS)
        .sign(accessKey),

    /** The claims of a valid Authorization header, or null. */
    readAccessToken: async (header = '') => {
      try {
        const options = { algorithms: [ALGORITHM], currentDate: new Date(now()) };
        return (await jwtVerify(header.replace(/^Bearer /i, ''), accessKey, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
};
