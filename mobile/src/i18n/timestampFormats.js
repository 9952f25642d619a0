import { formatDate, isOutsideCurrentYear } from '@daymark/common/dateFormats';

/** Returns the calendar date of `timestamp` (epoch milliseconds or ISO 8601) in the device's time zone. */
export function toLocalDate(timestamp) {
  const date = new Date(timestamp);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** Formats the local time of `timestamp`: "6:00 AM". */
export const formatTime = (timestamp) =>
  new Date(timestamp).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });

/** Formats `timestamp` in the device's time zone: "Mar 11, 6:00 AM", with the year unless it is the current one. */
export function formatTimestamp(timestamp) {
  const date = toLocalDate(timestamp);
  return `${formatDate(date, { hasYear: isOutsideCurrentYear(date) })}, ${formatTime(timestamp)}`;
}
