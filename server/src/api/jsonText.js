/** Returns a route handler that sends the JSON text from `getJsonText(request)` without serializing it again. */
export const sendJsonText = (getJsonText) => (request, reply) => {
  reply.type('application/json; charset=utf-8');
  return getJsonText(request);
};
