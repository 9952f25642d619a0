import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date on which `instant` falls in `timeZone`. */
export const getDateInZone = (instant, timeZone) => formatISO(instant, { representation: 'date', in: tz(timeZone) });
