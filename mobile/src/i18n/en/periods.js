export const periods = { '7d': '7 days', '30d': '30 days', '12m': '12 months' };
