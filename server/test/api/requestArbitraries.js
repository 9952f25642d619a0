import fc from 'fast-check';

const UNKNOWN_UUID = '7fcb1c99-f369-4ef1-8edd-5624bb7c2fd3';
const EDGE_CASE_TEXTS = [
  ...['', ' ', '\0', 'a\0b@example.com', '\ud800', '\udc00@example.com', '😀', '\r\nx: y', "'; --", '\\', '%', '{1}'],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Infinity', '-1', '1e999', '9'.repeat(40), 'x'.repeat(5000)],
  ...[`${UNKNOWN_UUID}\n`, `${UNKNOWN_UUID}\0`, `{${UNKNOWN_UUID}}`, UNKNOWN_UUID.toUpperCase()],
  ...['0', '-1', '9'.repeat(13), '9'.repeat(20)].map((timestamp) => `${timestamp}_${UNKNOWN_UUID}`),
];

const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: 'binary' }));

/** Mostly `validArbitrary`, so that requests with a single invalid part are common. */
const mixInInvalid = (validArbitrary, ...invalidArbitraries) =>
  fc.oneof({ arbitrary: validArbitrary, weight: 3 }, fc.oneof(...invalidArbitraries));

/** Returns values of the type that a JSON schema describes. `knownValues` has existing ids and tokens by field name. */
function createTypedArbitrary(schema, name, knownValues) {
  if (knownValues[name]) return fc.constantFrom(...knownValues[name]);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => createTypedArbitrary(option, name, knownValues)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type !== 'object') return schema.type === 'string' ? textArbitrary : fc.jsonValue({ maxDepth: 0 });
  const fields = Object.entries(schema.properties).map(([key, fieldSchema]) => [
    key,
    mixInInvalid(
      createTypedArbitrary(fieldSchema, key, knownValues),
      textArbitrary,
      fc.jsonValue(),
      fc.constant(undefined),
    ),
  ]);
  return fc.record(Object.fromEntries(fields));
}

const encodeText = (value) => encodeURIComponent(String(value).toWellFormed());

/** Returns the URL-encoded values of a parameter; a query parameter can be missing or repeated. */
function createParameterArbitrary(parameter, knownValues) {
  const validArbitrary = createTypedArbitrary(parameter.schema, parameter.name, knownValues).map(encodeText);
  const invalidArbitrary = mixInInvalid(
    textArbitrary.map(encodeText),
    fc.constantFrom('%', '%ff', '%ED%A0%80', '%C0%80'),
  );
  const toValues = (arbitrary) => arbitrary.map((value) => [value]);
  return mixInInvalid(
    toValues(validArbitrary),
    toValues(invalidArbitrary),
    fc.array(validArbitrary, { maxLength: 2 }),
  ).map((values) => ({ ...parameter, values }));
}

function buildUrl(pathTemplate, parameters) {
  const path = pathTemplate.replace(/{(\w+)}/g, (_, name) =>
    parameters.find((entry) => entry.name === name).values.join(''),
  );
  const queryPairs = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, values }) => values.map((value) => `${name}=${value}`));
  return `${path}?${queryPairs.join('&')}`;
}

/** Returns an arbitrary of `api.inject` options for an OpenAPI `operation`: valid, nearly valid and malformed. */
export function createRequestArbitrary({ method, pathTemplate, operation }, knownValues) {
  const { parameters = [], requestBody, security } = operation;
  const [tokenName = 'accessToken'] = security.flatMap(Object.keys);
  const bodySchema = requestBody?.content['application/json'].schema;
  const bodyArbitrary = bodySchema
    ? createTypedArbitrary(bodySchema, 'body', knownValues).map((value) => JSON.stringify(value))
    : fc.constant('');
  return fc.record({
    method: fc.constant(method),
    url: fc
      .tuple(...parameters.map((parameter) => createParameterArbitrary(parameter, knownValues)))
      .map((values) => buildUrl(pathTemplate, values)),
    headers: fc.record({
      authorization: mixInInvalid(fc.constantFrom(...knownValues[tokenName]), textArbitrary).map(
        (token) => `Bearer ${token}`,
      ),
      'content-type': fc.oneof({ arbitrary: fc.constant('application/json'), weight: 9 }, textArbitrary),
      'x-forwarded-for': fc.oneof(fc.ipV4(), fc.ipV6(), textArbitrary),
    }),
    body: mixInInvalid(
      bodyArbitrary,
      bodyArbitrary.map((text) => text.slice(0, -2)),
      fc.json(),
      fc.constantFrom('['.repeat(8000) + ']'.repeat(8000), ' '.repeat(20_000)),
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    ),
  });
}
