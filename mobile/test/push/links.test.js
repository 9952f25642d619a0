import { createFakeLinking } from '../../../dev/standIns/fakeLinking.js';
import { getLinkConfig } from '../../linkConfig.js';
import { classifyNavigation } from '../../src/screens/links/navigationPolicy.js';
import { createLinkService } from '../../src/services/linkService.js';

const REPORT_PATH = 'report/0b9f6c1e-5a47-4d0c-9d55-7c1f0a2b3c4d';

test.each([
  ['https://bi.example.com/help', true, 'load'],
  ['https://BI.example.com:443/', true, 'load'],
  ['https://bi.example.com/widget', false, 'load'],
  ['about:blank', false, 'load'],
  [`https://bi.example.com/us/${REPORT_PATH}`, true, 'route'],
  [`daymark://${REPORT_PATH}`, true, 'route'],
  ['https://bi.example.com.example.net/', true, 'external'],
  ['https://bi.example.com@example.net/', true, 'external'],
  ['https://bi.example.com:8443/', true, 'external'],
  ['http://bi.example.com/', true, 'external'],
  ['mailto:admin@example.com', true, 'external'],
  ['https://example.net/advert', false, 'block'],
  [`daymark://${REPORT_PATH}`, false, 'block'],
  ['file:///data/app', true, 'block'],
  ['intent://scan#Intent;end', true, 'block'],
])('a web view navigation to %s with isTopFrame=%s is classified as %s', (url, isTopFrame, expected) => {
  const page = { pageUrl: 'https://bi.example.com/us/home', platformUrls: ['https://bi.example.com/us'] };
  expect(classifyNavigation({ url, isTopFrame }, page)).toBe(expected);
});

describe('the launch link', () => {
  test('reaches each new Android activity of one JavaScript runtime', async () => {
    const { linking, openLink } = createFakeLinking();
    const links = createLinkService(linking);
    const handler = jest.fn();
    for (const url of ['daymark://first', 'daymark://second']) {
      openLink(url, { isColdStart: true });
      const unsubscribe = links.onLink(handler);
      await linking.getInitialURL();
      unsubscribe();
    }
    expect(handler.mock.calls).toEqual([['daymark://first'], ['daymark://second']]);
  });

  test('never replaces a newer link', async () => {
    const { linking, openLink } = createFakeLinking('daymark://launch');
    const handler = jest.fn();
    createLinkService(linking).onLink(handler);
    openLink('daymark://newer');
    await linking.getInitialURL();
    expect(handler.mock.calls).toEqual([['daymark://newer']]);
  });
});

describe('getLinkConfig', () => {
  test('claims each platform URL with its path', () => {
    const { associatedDomains, intentFilters } = getLinkConfig(
      'https://bi.example.com, https://example.org/us,https://example.org/eu/',
    );
    expect(associatedDomains).toEqual(['applinks:bi.example.com', 'applinks:example.org']);
    expect(intentFilters.map(({ data: [{ host, pathPrefix }] }) => host + pathPrefix)).toEqual([
      'bi.example.com/',
      'example.org/us/',
      'example.org/eu/',
    ]);
  });

  test.each(['bi.example.com', 'http://bi.example.com', 'https://bi.example.com:8443'])('rejects %s', (url) => {
    expect(() => getLinkConfig(url)).toThrow('PLATFORM_URLS');
  });
});
