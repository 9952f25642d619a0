import { z } from 'zod';
import { createListSchema } from './validation.js';

const isLinkPath = (text) => /^\/\S*$/.test(text);
const isFingerprint = (text) => /^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i.test(text);

/** The environment variables behind the two association files. */
export const linkVariables = {
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$/, 'must be the team id, a dot and the bundle identifier')
    .optional(),
  IOS_LINK_PATHS: createListSchema(isLinkPath, 'must be comma-separated paths that start with /').default(['/*']),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an application id such as com.example.daymark')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    isFingerprint,
    'must be comma-separated SHA-256 fingerprints, each 32 colon-separated bytes',
  ).optional(),
};

export function checkAndroidVariables(environment, refinement) {
  const names = ['ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS'];
  const presentName = names.find((name) => environment[name]);
  const missingName = names.find((name) => !environment[name]);
  if (presentName && missingName) {
    refinement.addIssue({ code: 'custom', path: [missingName], message: `is required when ${presentName} is set` });
  }
}

export const buildLinkConfig = (environment) => ({
  iosApp: environment.IOS_APP_ID ? { id: environment.IOS_APP_ID, linkPaths: environment.IOS_LINK_PATHS } : null,
  androidApp: environment.ANDROID_PACKAGE
    ? {
        packageName: environment.ANDROID_PACKAGE,
        fingerprints: environment.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => fingerprint.toUpperCase()),
      }
    : null,
});
