import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.js';
import { translate } from '../../../i18n/index.js';
import { SCREEN_PADDING } from '../../../theme/layout.js';
import { REPORT_FILTERS } from '../hooks/useFilteredReports.js';
import { useUnreadCount } from '../hooks/useUnreadCount.js';

export function ReportFilters({ filter, onChange }) {
  const unreadCount = useUnreadCount();
  const getLabel = (option) =>
    translate(`reports.filters.${option === 'unread' && unreadCount > 0 ? 'unreadWithCount' : option}`, {
      unreadCount,
    });
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={translate('reports.filters.label')} style={styles.chips}>
        {REPORT_FILTERS.map((option) => (
          <Chip key={option} label={getLabel(option)} isSelected={option === filter} onPress={() => onChange(option)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_PADDING },
});
