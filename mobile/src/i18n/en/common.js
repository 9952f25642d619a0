export const common = {
  back: 'Back',
  close: 'Close',
  loading: 'Loading',
  refresh: 'Refresh',
  retry: 'Try again',
  undo: 'Undo',
  importance: { high: 'High', normal: 'Normal', low: 'Low' },
  banners: {
    offline: 'Offline — showing data from %{time}',
    server: 'Couldn’t refresh — showing data from %{time}',
    stale: 'Showing data from %{time}',
    staleDetail: 'This data is more than 24 hours old',
  },
  errors: {
    offline: { title: 'No connection', message: 'This will load as soon as you are back online.' },
    server: { title: 'Something went wrong', message: 'The server couldn’t answer. Please try again in a moment.' },
    notFound: { title: 'Not available', message: 'Ask your administrator if you need access.' },
  },
};
