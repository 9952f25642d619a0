const DATE_STYLE_OPTIONS = {
  day: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  month: { month: 'short' },
};

const dateFormatters = new Map();

/** Formats a calendar date. `style` is `day` ("Mar 10"), `weekday` ("Wed, Mar 10") or `month` ("Mar"). */
export function formatDate(date, { style = 'day', hasYear = false } = {}) {
  const key = `${style}:${hasYear}`;
  if (!dateFormatters.has(key)) {
    const options = { ...DATE_STYLE_OPTIONS[style], ...(hasYear && { year: 'numeric' }), timeZone: 'UTC' };
    dateFormatters.set(key, new Intl.DateTimeFormat('en-US', options));
  }
  return dateFormatters.get(key).format(new Date(date));
}

/** Formats an inclusive date range: "Mar 4 – 10", "Feb 25 – Mar 3" or, with `hasYear`, "Mar 4 – 10, 2021". */
export function formatDateRange(startDate, endDate, { hasYear = false } = {}) {
  if (startDate === endDate) return formatDate(startDate, { hasYear });
  const [endYear, , endDay] = endDate.split('-');
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatDate(startDate)} – ${Number(endDay)}${hasYear ? `, ${endYear}` : ''}`;
  }
  const startText = formatDate(startDate, { hasYear: hasYear && !startDate.startsWith(endYear) });
  return `${startText} – ${formatDate(endDate, { hasYear })}`;
}

/** Returns whether `date` is outside the local year of `now`, so that it must be shown with its year. */
export const isOutsideCurrentYear = (date, now = new Date()) => Number(date.slice(0, 4)) !== now.getFullYear();
