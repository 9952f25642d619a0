import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { useTableLayout } from '../../src/components/table/useTableLayout.js';
import { SearchField } from '../../src/screens/scenarios/components/SearchField.js';
import { Widget } from '../../src/screens/scenarios/widgets/Widget.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';

jest.useFakeTimers();

// React Native's jest preset reports a system font scale of 2.
const createWrapper = (width = 390, fontScale = 1) =>
  function Wrapper({ children }) {
    return (
      <SafeAreaFrameContext value={{ width }}>
        <ThemeProvider scheme="light" textScale={fontScale / 2}>
          {children}
        </ThemeProvider>
      </SafeAreaFrameContext>
    );
  };

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('a search starts 250 ms after the last keystroke, and clearing it takes effect at once', async () => {
  const onSearch = jest.fn();
  render(<SearchField label="Search" onSearch={onSearch} />, { wrapper: createWrapper() });
  for (const text of ['r', 're']) {
    fireEvent.changeText(screen.getByLabelText('Search'), text);
    await advanceTimers(249);
  }
  expect(onSearch).not.toHaveBeenCalled();
  await advanceTimers(1);
  fireEvent.press(screen.getByLabelText('Clear search'));
  expect(onSearch.mock.calls).toEqual([['re'], ['']]);
});

test('a widget that throws is replaced by a notice until it gets new data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const createWidget = (rows) => (
    <Widget widget={{ type: 'bar', metric: 'sales', dimension: 'Region', data: { rows } }} period="7d" currency="JPY" />
  );
  render(createWidget(null), { wrapper: createWrapper() });
  expect(await screen.findByText('This part can’t be shown')).toBeOnTheScreen();
  consoleError.mockRestore();

  screen.rerender(createWidget([{ kind: 'value', label: '<b>', value: 500 }]));
  expect(screen.getByLabelText('Sales by region. <b>: ¥500')).toBeOnTheScreen();
});

test.each([
  [390, 1, 494_313, 'threeColumns'],
  [320, 1, 494_313, 'twoColumns'],
  [320, 1, 9_999_999_999, 'twoColumns'],
  [320, 1.5, 9_999_999_999, 'oneColumn'],
  [768, 1.5, 9_999_999_999, 'threeColumns'],
])(
  'at width %d and font scale %d, a table with values up to %d has %s',
  async (width, fontScale, maxValue, expected) => {
    const rows = [1, maxValue, null].map((value) => ({ value, priorValue: value, deltaPct: 0 }));
    const { result } = renderHook(() => useTableLayout(rows, 'sales', 'USD'), {
      wrapper: createWrapper(width, fontScale),
    });
    await advanceTimers(0);
    expect(result.current.arrangement).toBe(expected);
  },
);
