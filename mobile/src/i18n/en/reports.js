export const reports = {
  title: 'Reports',
  name: { '7d': '7-day report', '30d': '30-day report', unknown: 'Report' },
  listTitle: '%{name}, %{period}',
  today: 'Today, %{time}',
  yesterday: 'Yesterday',
  unread: 'Unread',
  unusual: 'Unusual',
  updated: 'Updated',
  latest: 'Latest report · %{period}',
  filters: {
    label: 'Filter reports',
    all: 'All',
    unread: 'Unread',
    unreadWithCount: 'Unread · %{unreadCount}',
    high: 'High importance',
  },
  empty: {
    all: {
      title: 'No reports yet',
      message: 'Reports arrive every week and every month, once there are two full weeks of sales to compare.',
    },
    unread: { title: 'You’re all caught up', message: 'New reports will appear here until you open them.' },
    high: {
      title: 'No high-importance reports',
      message: 'A report is high importance when a figure moves 10% or more.',
    },
    showAll: 'Show all reports',
  },
  loadMore: 'Load older reports',
  notAvailable: {
    title: 'This report is not available to your account',
    message:
      'It may have been deleted, or belong to a workspace that you can’t open. Ask your administrator if you need access.',
  },
  share: 'Share',
  shareFailed: 'Couldn’t open sharing. Please try again.',
  priorPartial: 'The comparison period is incomplete',
  priorPartialDetail: 'Your data starts after %{priorStart}, so the changes in this report are not like for like.',
  summary: {
    title: 'Summary',
    model: 'Written by AI. Figures checked against your data.',
    template: 'Automatic summary',
  },
  chartMetric: 'Figure shown in the chart',
  chartTitle: '%{metric} by day',
  chartComparison: {
    up: 'Up %{amount} from %{prior} the %{period} before',
    down: 'Down %{amount} from %{prior} the %{period} before',
    flat: 'Level with the %{period} before',
  },
  generated: '%{company} · Generated %{time}',
  revised: 'Updated %{time}, after the data changed',
};
