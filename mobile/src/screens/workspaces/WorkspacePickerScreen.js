import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconRow } from '../../components/IconRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { translate } from '../../i18n/index.js';
import {
  selectCurrentWorkspaceId,
  selectHasLostWorkspace,
  selectUser,
  selectWorkspaces,
} from '../../redux/session/selectors.js';
import { signOut } from '../../redux/session/teardown.js';
import { switchWorkspace, syncWorkspaces } from '../../redux/session/workspaceThunks.js';
import { CARD_GAP } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';

function WorkspaceRow({ workspace, isCurrent, onPress }) {
  const { colors } = useTheme();
  return (
    <Card isList variant={isCurrent ? 'highlighted' : 'default'} style={styles.item}>
      <IconRow
        role="radio"
        aria-checked={isCurrent}
        icon={Building2}
        title={workspace.name}
        subtitle={workspace.companyName}
        accessory={
          isCurrent ? (
            <Check size={22} strokeWidth={2.5} color={colors.accent} />
          ) : (
            <ChevronRight size={18} color={colors.textSecondary} />
          )
        }
        onPress={onPress}
      />
    </Card>
  );
}

function SignOutFooter() {
  const dispatch = useDispatch();
  const { email } = useSelector(selectUser);
  return (
    <>
      <AppText variant="caption" style={styles.account}>
        {translate('workspaces.signedInAs', { email })}
      </AppText>
      <Button variant="text" label={translate('account.signOut')} onPress={() => dispatch(signOut())} />
    </>
  );
}

/** Opens from Account, or in place of the tabs while there is no current workspace. */
export function WorkspacePickerScreen({ navigation }) {
  const dispatch = useDispatch();
  const workspaces = useSelector(selectWorkspaces);
  const currentWorkspaceId = useSelector(selectCurrentWorkspaceId);
  const hasLostWorkspace = useSelector(selectHasLostWorkspace);
  const isChoiceRequired = currentWorkspaceId === null;

  useEffect(() => {
    dispatch(syncWorkspaces());
  }, [dispatch]);

  function chooseWorkspace(workspaceId) {
    if (workspaceId === currentWorkspaceId) {
      navigation.popToTop();
      navigation.navigate('DashboardTab');
    } else {
      dispatch(switchWorkspace(workspaceId));
    }
  }

  const screenProps = isChoiceRequired
    ? { subtitle: translate('workspaces.subtitle'), hasBottomInset: true }
    : { onBack: navigation.goBack };
  return (
    <Screen title={translate('workspaces.title')} isScrollable={false} {...screenProps}>
      <ScreenList
        data={workspaces}
        renderItem={({ item }) => (
          <WorkspaceRow
            workspace={item}
            isCurrent={item.id === currentWorkspaceId}
            onPress={() => chooseWorkspace(item.id)}
          />
        )}
        ListHeaderComponent={
          hasLostWorkspace && <Banner tone="warning" message={translate('workspaces.accessLost')} style={styles.item} />
        }
        ListFooterComponent={isChoiceRequired && <SignOutFooter />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: CARD_GAP },
  account: { marginTop: CARD_GAP, textAlign: 'center' },
});
