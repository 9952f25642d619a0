/** Returns `month` or `day`: the default unit of a point in the series of `period`. */
export const getGranularity = (period) => (period === '12m' ? 'month' : 'day');
