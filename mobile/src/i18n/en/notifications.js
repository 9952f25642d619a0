export const notifications = {
  title: 'Notifications',
  subtitle: 'When a figure moves 10% or more',
  channelName: 'Important reports',
  openSettings: 'Open settings',
  permissionDenied: 'Allow notifications in system settings',
  registrationFailed: 'Couldn’t turn on notifications. Check your connection and try again.',
};
