import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));

export const BUILD_ENVIRONMENT = {
  APP_ID: 'org.example.reports',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  PLATFORM_URLS: 'https://bi.example.org,https://example.net/insights',
  // Unsets Vitest's value, so that the Expo CLI chooses the mode as it does in a shell.
  NODE_ENV: undefined,
};

export const createTemporaryDirectory = () => mkdtemp(path.join(tmpdir(), 'daymark-native-'));
