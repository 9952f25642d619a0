import { formatDateRange } from '@daymark/common/dateFormats';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { IconTile } from '../../../components/IconTile.js';
import { ImportanceBadge } from '../../../components/ImportanceBadge.js';
import { Shimmer } from '../../../components/Shimmer.js';
import { translate } from '../../../i18n/index.js';
import { useTheme } from '../../../theme/ThemeProvider.js';
import { useReportList } from '../hooks/useReportList.js';

const MIN_WIDTH_WITH_ICON = 360;

/** The Dashboard's link to the newest report. Renders nothing when the workspace has none. */
export function LatestReportCard() {
  const navigation = useNavigation();
  const { colors, fontScale } = useTheme();
  const hasIcon = useSafeAreaFrame().width >= MIN_WIDTH_WITH_ICON * fontScale;
  const { reports, isLoading } = useReportList('all');
  if (isLoading) return <Shimmer height={66} />;
  if (reports.length === 0) return null;

  const [{ id, headline, importance, isRead, periodStart, periodEnd }] = reports;
  return (
    <Card
      variant={isRead ? 'default' : 'highlighted'}
      style={styles.card}
      onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
    >
      {hasIcon && <IconTile icon={Sparkles} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="subheading">{headline}</AppText>
          <AppText variant="caption">
            {translate('reports.latest', { period: formatDateRange(periodStart, periodEnd) })}
          </AppText>
        </View>
        <ImportanceBadge importance={importance} />
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
