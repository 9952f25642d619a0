import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/account/AccountScreen.js';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen.js';
import { KpiDetailScreen } from '../screens/dashboard/KpiDetailScreen.js';
import { ScenarioDetailScreen } from '../screens/scenarios/ScenarioDetailScreen.js';
import { ScenarioListScreen } from '../screens/scenarios/ScenarioListScreen.js';
import { ScenarioTableScreen } from '../screens/scenarios/ScenarioTableScreen.js';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen.js';
import { ReportListScreen } from '../screens/reports/ReportListScreen.js';
import { WorkspacePickerScreen } from '../screens/workspaces/WorkspacePickerScreen.js';

const Stack = createNativeStackNavigator();

// By default, iOS 26 goes back on a swipe anywhere on the screen, which would cancel a drag across a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Each tab's screens by route name. The first one is the stack's initial route.
const SCREENS_BY_TAB = {
  DashboardTab: { Dashboard: DashboardScreen, KpiDetail: KpiDetailScreen, ReportDetail: ReportDetailScreen },
  ScenariosTab: {
    ScenarioList: ScenarioListScreen,
    ScenarioDetail: ScenarioDetailScreen,
    ScenarioTable: ScenarioTableScreen,
  },
  ReportsTab: { ReportList: ReportListScreen, ReportDetail: ReportDetailScreen },
  AccountTab: { Account: AccountScreen, WorkspacePicker: WorkspacePickerScreen },
};

/** The stack of the tab `route.name`. */
export function TabStack({ route }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(SCREENS_BY_TAB[route.name]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
