import { LRUCache } from 'lru-cache';
import { verifyAccessToken } from '../core/accessTokens.js';
import { createUnauthorizedError } from '../core/errors.js';

const BEARER_PREFIX = 'bearer ';
const MAX_CACHED_TOKENS = 10_000;

function readBearerToken({ authorization = '' }) {
  const isBearer = authorization.slice(0, BEARER_PREFIX.length).toLowerCase() === BEARER_PREFIX;
  return isBearer ? authorization.slice(BEARER_PREFIX.length) : '';
}

/**
 * Requires an access token on every route and sets `request.sessionId`. A route's `config.authentication` can be
 * `none`, or `device`, in which case the route checks `request.bearerToken` itself.
 */
export function registerAuthentication(api, context) {
  // Caches only the signature check. Each route's query checks that the session still exists.
  const claimsByToken = new LRUCache({ max: MAX_CACHED_TOKENS });

  api.decorateRequest('bearerToken', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRequest', (request, reply, done) => {
    const { authentication } = request.routeOptions.config;
    if (authentication === 'none' || request.is404) return done();

    const bearerToken = readBearerToken(request.headers);
    if (!bearerToken) return done(createUnauthorizedError());
    request.bearerToken = bearerToken;
    if (authentication === 'device') return done();

    const cachedClaims = claimsByToken.get(bearerToken);
    if (cachedClaims?.expiresAtMs > context.clock.now().getTime()) {
      request.sessionId = cachedClaims.sessionId;
      return done();
    }
    verifyAccessToken(context, bearerToken).then((claims) => {
      claimsByToken.set(bearerToken, claims);
      request.sessionId = claims.sessionId;
      done();
    }, done);
  });
}
