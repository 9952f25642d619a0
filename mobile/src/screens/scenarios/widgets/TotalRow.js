import { isRatioMetric } from '@daymark/common/metrics';
import { TableRow } from '../../../components/table/TableRow.js';
import { translate } from '../../../i18n/index.js';

export function TotalRow({ widget: { metric, dimension, data }, currency }) {
  const label = translate(isRatioMetric(metric) ? 'figures.table.overall' : 'figures.table.total');
  return <TableRow isTotal row={{ ...(dimension ? data.total : data), label }} metric={metric} currency={currency} />;
}
