const { getDefaultConfig } = require('expo/metro-config');

// This check is not in app.config.js, which `expo export` first reads before it sets NODE_ENV and loads .env.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const isRelease = process.env.NODE_ENV === 'production';
const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
  const expectedForm = isRelease ? 'an https URL in a release build' : 'an http or https URL';
  throw new Error(`EXPO_PUBLIC_API_URL must be ${expectedForm}; received "${apiUrl}"`);
}

// Babel inlines the address, so Metro's cache would otherwise put an earlier build's address into this one.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: apiUrl };
