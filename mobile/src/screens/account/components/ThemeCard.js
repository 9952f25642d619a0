import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { translate } from '../../../i18n/index.js';
import { selectThemePreference, themeChosen } from '../../../redux/preferencesSlice.js';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function ThemeCard() {
  const dispatch = useDispatch();
  const themePreference = useSelector(selectThemePreference);
  const title = translate('account.theme.title');
  return (
    <Card style={styles.card}>
      <AppText variant="subheading" headingLevel={2}>
        {title}
      </AppText>
      <SegmentedControl
        label={title}
        options={THEME_PREFERENCES.map((value) => ({ value, label: translate(`account.theme.${value}`) }))}
        value={themePreference}
        onChange={(value) => dispatch(themeChosen(value))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
