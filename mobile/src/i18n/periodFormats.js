import { formatDateRange, isOutsideCurrentYear } from '@daymark/common/dateFormats';

/** Formats an inclusive date range, with the year unless the range ends in the current one. */
export const formatPeriod = (startDate, endDate) =>
  formatDateRange(startDate, endDate, { hasYear: isOutsideCurrentYear(endDate) });
