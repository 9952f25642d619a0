import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildReportLink, hasSameOrigin, parseLink } from './links.js';

const reportId = '0b9f6c1e-5a47-4d0c-9d55-7c1f0a2b3c4d';
const workspaceId = 'f3a1d2c4-6b7e-4f80-a1b2-c3d4e5f60718';
const platformUrls = ['https://bi.example.com', 'https://example.org/BI/us/', null];
const report = { type: 'report', reportId, workspaceId };

describe('parseLink', () => {
  test.each([
    `daymark://report/${reportId}?ws=${workspaceId}`,
    `daymark:///report/${reportId}?ws=${workspaceId}`,
    `daymark://report/${reportId}/?ws=${workspaceId}`,
    `DAYMARK://REPORT/${reportId.toUpperCase()}?ws=${workspaceId.toUpperCase()}`,
    `https://bi.example.com/report/${reportId}?utm_source=mail&ws=${workspaceId}&fbclid=1#summary`,
    `https://BI.example.com:443/Report/${reportId}/?ws=${workspaceId}`,
    `https://example.org/BI/us/report/${reportId}?ws=${workspaceId}`,
    `https://example.org/BI/forbidden/report/${reportId}?ws=${workspaceId}`,
  ])('finds the report in %s', (link) => {
    expect(parseLink(link, platformUrls)).toEqual(report);
  });

  test.each(['', '?ws=', '?utm_source=mail'])('has no workspaceId for the query "%s"', (query) => {
    expect(parseLink(`daymark://report/${reportId}${query}`)).toEqual({ ...report, workspaceId: null });
  });

  test.each([
    'daymark://report',
    'daymark://report/42',
    `daymark://report/${reportId}/read`,
    `daymark://report/${reportId}?ws=42`,
    'daymark://report/..%2Fworkspaces',
    'daymark://report/%E0%A4%A',
    `https://bi.example.com/report/${reportId.slice(0, 20)}`,
    'https://example.org/BI/us/report/42',
  ])('rejects the malformed report link %s', (link) => {
    expect(parseLink(link, platformUrls)).toEqual({ type: 'invalidReport' });
  });

  test.each([
    'https://bi.example.com/',
    'https://bi.example.com/report/',
    'https://bi.example.com/help/report/annual',
    `https://bi.example.com/report/${reportId}/export?format=PDF`,
  ])('treats %s as a page', (link) => {
    expect(parseLink(link, platformUrls)).toEqual({ type: 'page', url: link });
  });

  test.each([null, '', 'report', 'daymark://', 'daymark://settings', 'javascript:alert(1)', 'file:///report/1'])(
    'has no destination for %s',
    (link) => {
      expect(parseLink(link, platformUrls)).toBeNull();
    },
  );

  test('inverts buildReportLink', () => {
    const idsArbitrary = fc.record({ reportId: fc.uuid(), workspaceId: fc.option(fc.uuid()) });
    const property = fc.property(idsArbitrary, fc.option(fc.webUrl()), (ids, platformUrl) => {
      expect(parseLink(buildReportLink({ ...ids, platformUrl }), [platformUrl])).toEqual({ type: 'report', ...ids });
    });
    fc.assert(property, { seed: 4 });
  });
});

test.each([
  ['https://BI.example.com:443/help?page=2', true],
  ['http://bi.example.com/', false],
  ['https://bi.example.com:8443/', false],
  ['https://bi.example.com.example.net/', false],
  ['https://bi.example.com@example.net/', false],
  ['https://example.net\\@bi.example.com/', false],
  ['https://www.bi.example.com/', false],
  ['blob:https://bi.example.com/1', false],
  ['about:blank', false],
  [null, false],
])('hasSameOrigin(%s) is %s', (url, expected) => {
  expect(hasSameOrigin(url, 'https://bi.example.com/us')).toBe(expected);
});
