import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Divider } from '../../components/Divider.js';
import { Screen } from '../../components/Screen.js';
import { translate } from '../../i18n/index.js';
import { signOut } from '../../redux/session/teardown.js';
import { BiometricsRow } from './components/BiometricsRow.js';
import { NotificationsRow } from './components/NotificationsRow.js';
import { ProfileCard } from './components/ProfileCard.js';
import { ThemeCard } from './components/ThemeCard.js';
import { WorkspaceCard } from './components/WorkspaceCard.js';

export function AccountScreen({ navigation }) {
  const dispatch = useDispatch();
  return (
    <Screen title={translate('account.title')}>
      <ProfileCard />
      <WorkspaceCard onChange={() => navigation.navigate('WorkspacePicker')} />
      <Card isList>
        <BiometricsRow />
        <Divider />
        <NotificationsRow />
      </Card>
      <ThemeCard />
      <Button variant="danger" icon={LogOut} label={translate('account.signOut')} onPress={() => dispatch(signOut())} />
      <AppText variant="caption" style={styles.version}>
        {translate('account.version', { version: packageJson.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
