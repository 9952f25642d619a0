export const links = {
  openFailed: 'No app on this phone can open that link',
  pageNotAvailable: 'This page is not available to your account',
  pageFailed: { title: 'This page didn’t load', message: 'Check your connection and try again.' },
};
