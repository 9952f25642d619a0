import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { loadConfig } from '../../src/core/config.js';
import { createLogger } from '../../src/core/logger.js';

const reportId = '0b9f6c1e-5a47-4d0c-9d55-7c1f0a2b3c4d';
const workspaceId = 'f3a1d2c4-6b7e-4f80-a1b2-c3d4e5f60718';
const fingerprint = Array(32).fill('ab').join(':');

const loadTestConfig = (environment) =>
  loadConfig({ DATABASE_URL: 'postgres://unused', LOG_LEVEL: 'silent', ...environment });

/** The context has no pool, which proves that these routes read no data. */
async function requestPage(url, environment) {
  const config = loadTestConfig(environment);
  const api = await buildApi({ config, logger: createLogger(config) });
  onTestFinished(() => api.close());
  return api.inject(url);
}

describe('the report page', () => {
  test.each([
    [`${reportId}?ws=${workspaceId}`, `${reportId}?ws=${workspaceId}`],
    [`${reportId.toUpperCase()}/?utm_source="><b>&ws=${workspaceId}`, `${reportId}?ws=${workspaceId}`],
    [reportId, reportId],
  ])('links /report/%s to the app', async (path, expected) => {
    const { statusCode, headers, body } = await requestPage(`/report/${path}`);
    expect(statusCode).toBe(200);
    expect(headers['content-type']).toBe('text/html; charset=utf-8');
    expect(headers['content-security-policy']).toContain("default-src 'none'");
    expect(body).toContain(`<a href="daymark://report/${expected}">`);
  });

  test.each([
    '%22%3E%3Cb%3Emarker',
    `${reportId}?ws="><b>marker`,
    `${reportId}?ws=${workspaceId}&ws=marker`,
    `${reportId}/marker`,
  ])('does not echo the malformed /report/%s', async (path) => {
    const { statusCode, body } = await requestPage(`/report/${path}`);
    expect(statusCode).toBe(404);
    expect(body).toContain('This report link is incomplete');
    expect(body).not.toMatch(/marker|daymark:/);
  });
});

describe('the association files', () => {
  test.each(['apple-app-site-association', 'assetlinks.json'])('%s is absent by default', async (fileName) => {
    expect((await requestPage(`/.well-known/${fileName}`)).statusCode).toBe(404);
  });

  test.each([
    [undefined, [{ '/': '/*' }]],
    ['/us/*, /eu/*', [{ '/': '/us/*' }, { '/': '/eu/*' }]],
  ])('name the iOS app with IOS_LINK_PATHS=%s', async (paths, components) => {
    const environment = { IOS_APP_ID: 'ABCDE12345.com.example.daymark', IOS_LINK_PATHS: paths };
    const reply = await requestPage('/.well-known/apple-app-site-association', environment);
    expect(reply.headers['content-type']).toContain('application/json');
    expect(reply.json()).toEqual({ applinks: { details: [{ appIDs: [environment.IOS_APP_ID], components }] } });
  });

  test('name the Android app', async () => {
    const environment = { ANDROID_PACKAGE: 'com.example.daymark', ANDROID_CERT_FINGERPRINTS: fingerprint };
    expect((await requestPage('/.well-known/assetlinks.json', environment)).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.example.daymark',
          sha256_cert_fingerprints: [fingerprint.toUpperCase()],
        },
      },
    ]);
  });

  test.each([
    [{ IOS_APP_ID: 'com.example.daymark' }, 'IOS_APP_ID'],
    [{ IOS_LINK_PATHS: 'report/*' }, 'IOS_LINK_PATHS'],
    [{ ANDROID_PACKAGE: 'com.example.daymark' }, 'ANDROID_CERT_FINGERPRINTS'],
    [{ ANDROID_PACKAGE: 'com.example.daymark', ANDROID_CERT_FINGERPRINTS: 'ab:cd' }, 'ANDROID_CERT_FINGERPRINTS'],
    [{ ANDROID_CERT_FINGERPRINTS: fingerprint }, 'ANDROID_PACKAGE'],
  ])('reject the configuration %j', (environment, variableName) => {
    expect(() => loadTestConfig(environment)).toThrow(`${variableName}: `);
  });
});
