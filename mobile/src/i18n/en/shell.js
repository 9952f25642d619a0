export const shell = {
  tabs: { DashboardTab: 'Dashboard', ScenariosTab: 'Scenarios', ReportsTab: 'Reports', AccountTab: 'Account' },
  tabWithUnread: '%{label}, %{count} unread',
  crash: { title: 'Something went wrong', message: 'Daymark couldn’t show this screen.' },
};
