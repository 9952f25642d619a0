import CalendarX from 'lucide-react-native/icons/calendar-x';
import { translate } from '../i18n/index.js';
import { EmptyState } from './EmptyState.js';

/** The empty state of a period without rows. `dataEndDate` is null when no period has any. */
export function EmptyPeriod({ dataEndDate }) {
  const message = translate(dataEndDate ? 'figures.empty.otherPeriod' : 'figures.empty.noImport');
  return <EmptyState icon={CalendarX} title={translate('figures.empty.title')} message={message} />;
}
