import CalendarX from 'lucide-react-native/icons/calendar-x';
import { translate } from '../i18n/index.js';
import { formatPeriod } from '../i18n/periodFormats.js';
import { EmptyState } from './EmptyState.js';

/** The empty state of the reply `data`, whose period has no rows. Its `dataEndDate` is null when no period has any. */
export function EmptyPeriod({ data: { dataEndDate, periodStart, periodEnd } }) {
  const message = dataEndDate
    ? translate('figures.empty.otherPeriod', { period: formatPeriod(periodStart, periodEnd) })
    : translate('figures.empty.noImport');
  return <EmptyState icon={CalendarX} title={translate('figures.empty.title')} message={message} />;
}
