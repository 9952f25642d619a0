import { countUnreadReports, listReports } from '../../src/redux/reads/localReads.js';

const buildReport = (day) => ({
  id: `report-${day}`,
  workspaceId: 'north',
  createdAt: `2026-03-${day}T06:00:00.000Z`,
  revisedAt: null,
  isRead: false,
});

const REPORT = buildReport(16);
const buildPage = (overrides) => ({ items: [REPORT], unreadCount: 5, nextCursor: 'next', syncCount: 0, ...overrides });
const buildReads = (report, syncIndex = null) => ({ [report.id]: { ...report, syncIndex } });

test.each([
  ['a pending read overrides the reply', {}, null, true],
  ['a read confirmed after the request overrides the reply', {}, 0, true],
  ['a reply requested after the confirmation overrides the read', { syncCount: 1 }, 0, false],
  ['a read does not apply to a later revision', { items: [{ ...REPORT, revisedAt: '2026-03-17' }] }, null, false],
])('%s', (_, pageOverrides, syncIndex, isRead) => {
  const [pages, readsById] = [[buildPage(pageOverrides)], buildReads(REPORT, syncIndex)];

  expect(listReports(pages, readsById)[0].isRead).toBe(isRead);
  expect(countUnreadReports(pages, readsById)).toBe(isRead ? 4 : 5);
});

test('a read that the reply already reflects is not subtracted twice', () => {
  expect(countUnreadReports([buildPage({ items: [{ ...REPORT, isRead: true }] })], buildReads(REPORT))).toBe(5);
});

test('a read of a report on a page that is not loaded counts only in its own workspace', () => {
  expect(countUnreadReports([buildPage()], buildReads(buildReport(10)))).toBe(4);
  expect(countUnreadReports([buildPage()], buildReads({ ...buildReport(10), workspaceId: 'south' }))).toBe(5);
});

test('a report on two pages is listed once', () => {
  expect(listReports([buildPage(), buildPage()], {})).toEqual([REPORT]);
});
