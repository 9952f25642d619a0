export const links = {
  openFailed: 'No app on this phone can open that link',
  pageTitle: 'Web page',
  pageNotAvailable: 'This page is not available to your account',
  pageFailed: {
    title: 'This page didn’t load',
    message: 'Check your connection and try again.',
    actionLabel: 'Try again',
  },
  pageOutside: {
    title: 'This page is on another site',
    message: 'Daymark shows only your company’s platform. Use your browser for other sites.',
    actionLabel: 'Return to the platform',
  },
};
