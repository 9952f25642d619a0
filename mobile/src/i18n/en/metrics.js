export const metrics = {
  name: { sales: 'Sales', marginPct: 'Margin', orders: 'Orders', aov: 'Average order value' },
  shortName: { sales: 'Sales', marginPct: 'Margin', orders: 'Orders', aov: 'Avg. order' },
  inSentence: { sales: 'sales', marginPct: 'margin', orders: 'orders', aov: 'average order value' },
};
