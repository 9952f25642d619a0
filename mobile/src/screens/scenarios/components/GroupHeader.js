import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { translate } from '../../../i18n/index.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

export const GroupHeader = memo(function ScenarioGroupHeader({ group, scenarioCount, isExpanded, onToggle }) {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable aria-expanded={isExpanded} style={styles.header} onPress={() => onToggle(group.id)}>
      <AppText variant="overline" style={styles.title}>
        {translate('scenarios.groupTitle', { name: group.name, count: scenarioCount })}
      </AppText>
      <Chevron size={18} color={colors.textSecondary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 8 },
  title: { flex: 1 },
});
