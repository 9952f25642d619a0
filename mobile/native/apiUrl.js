/** Throws unless `apiUrl` is an https URL. A build that is not a release may also use http. */
export function assertValidApiUrl(apiUrl = '', { isRelease }) {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (URL.canParse(apiUrl) && protocols.includes(new URL(apiUrl).protocol)) return;
  const expectedForm = isRelease ? 'an https URL in a release build' : 'an http or https URL';
  throw new Error(`EXPO_PUBLIC_API_URL must be ${expectedForm}; received "${apiUrl}"`);
}
