import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/account/AccountScreen.js';
import { WorkspacePickerScreen } from '../screens/workspaces/WorkspacePickerScreen.js';

const Stack = createNativeStackNavigator();

// Each tab's screens by route name. The first one is the stack's initial route.
const SCREENS_BY_TAB = {
  DashboardTab: {},
  ScenariosTab: {},
  ReportsTab: {},
  AccountTab: { Account: AccountScreen, WorkspacePicker: WorkspacePickerScreen },
};

/** The stack of the tab `route.name`. */
export function TabStack({ route }) {
  if (Object.keys(SCREENS_BY_TAB[route.name]).length === 0) return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS_BY_TAB[route.name]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
