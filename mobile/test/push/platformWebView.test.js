import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { useHardwareBack } from '../../src/components/useHardwareBack.js';
import { PlatformWebView } from '../../src/screens/links/PlatformWebView.js';
import { ServicesContext } from '../../src/services/ServicesContext.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';

jest.mock('react-redux', () => ({ useDispatch: jest.fn() }));
jest.mock('../../src/components/useHardwareBack.js');
jest.mock('../../src/components/useToast.js');

const PAGE_URL = 'https://bi.example.com/home';
const EXTERNAL_URL = 'https://login.example.net/';

function renderWebView() {
  const [goBack, onClose, openExternalUrl] = [jest.fn(), jest.fn(), jest.fn(async () => true)];
  const WebView = jest.fn(function NativeWebView({ ref }) {
    useImperativeHandle(ref, () => ({ goBack }));
  });
  render(
    <ServicesContext value={{ WebView, links: { openExternalUrl } }}>
      <ThemeProvider scheme="light">
        <PlatformWebView pageUrl={PAGE_URL} platformUrls={[]} onClose={onClose} />
      </ThemeProvider>
    </ServicesContext>,
  );
  return { goBack, onClose, openExternalUrl, props: WebView.mock.lastCall[0] };
}

test('the page receives no header, script or message bridge', () => {
  const { props } = renderWebView();
  expect(props.source).toEqual({ uri: PAGE_URL });
  expect(Object.keys(props).filter((name) => /^injected|^onMessage$/.test(name))).toEqual([]);
});

test.each([
  [false, 1],
  [true, 0],
])('another origin opens in the browser, and with hasLoaded=%s closes the screen %d times', (hasLoaded, expected) => {
  const { props, onClose, openExternalUrl } = renderWebView();
  if (hasLoaded) props.onLoad();
  expect(props.onShouldStartLoadWithRequest({ url: EXTERNAL_URL })).toBe(false);
  expect(openExternalUrl).toHaveBeenCalledWith(EXTERNAL_URL);
  expect(onClose).toHaveBeenCalledTimes(expected);
});

test.each([
  [true, [1, 0]],
  [false, [0, 1]],
])("Android's back button with canGoBack=%s goes back in the page or closes the screen", (canGoBack, expected) => {
  const { props, goBack, onClose } = renderWebView();
  props.onNavigationStateChange({ url: PAGE_URL, canGoBack });
  act(() => useHardwareBack.mock.lastCall[0]());
  expect([goBack.mock.calls.length, onClose.mock.calls.length]).toEqual(expected);
});
