import { addDays } from '@daymark/common/calendar';
import { formatDate, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import Activity from 'lucide-react-native/icons/activity';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { ImportanceBadge } from '../../../components/ImportanceBadge.js';
import { translate } from '../../../i18n/index.js';
import { formatPeriod } from '../../../i18n/periodFormats.js';
import { formatTime, toLocalDate } from '../../../i18n/timestampFormats.js';
import { useStyles } from '../../../theme/ThemeProvider.js';

function formatGenerationDate(timestamp) {
  const [date, today] = [timestamp, Date.now()].map(toLocalDate);
  if (date === today) return translate('reports.today', { time: formatTime(timestamp) });
  if (date === addDays(today, -1)) return translate('reports.yesterday');
  return formatDate(date, { style: 'weekday', hasYear: isOutsideCurrentYear(date) });
}

export const ReportListItem = memo(function ReportCard({ report, style, onOpen }) {
  const styles = useStyles(createStyles);
  const { id, headline, importance, isRead, isUnusual, revisedAt } = report;
  // Unlike `report.title`, this title has the year once the period is in an earlier one.
  const title = translate('reports.listTitle', {
    name: translate(`reports.name.${report.period}`),
    period: formatPeriod(report.periodStart, report.periodEnd),
  });
  const dateTexts = [formatGenerationDate(report.createdAt), revisedAt && translate('reports.updated')].filter(Boolean);
  return (
    <Card variant={isRead ? 'default' : 'highlighted'} style={[styles.card, style]} onPress={() => onOpen(id)}>
      <View style={styles.labels}>
        <ImportanceBadge importance={importance} />
        {isUnusual && <Badge tone="ai" icon={Activity} label={translate('reports.unusual')} />}
        <AppText variant="caption" style={styles.date}>
          {dateTexts.join(' · ')}
        </AppText>
      </View>
      <AppText variant="heading">{headline}</AppText>
      <AppText variant="caption">{title}</AppText>
      {!isRead && <View role="img" aria-label={translate('reports.unread')} style={styles.unreadDot} />}
    </Card>
  );
});

const createStyles = ({ colors, radii }) => ({
  card: { gap: 5, paddingVertical: 15 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginBottom: 2, paddingRight: 18 },
  date: { flexShrink: 1 },
  unreadDot: {
    position: 'absolute',
    top: 21,
    right: 16,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
