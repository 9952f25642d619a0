import { formatMetric } from '@daymark/common/numberFormats';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { describeFigure } from '../../i18n/figureTexts.js';
import { AppText } from '../AppText.js';
import { DeltaBadge } from '../DeltaBadge.js';
import { TableColumns } from './TableColumns.js';

export const TableRow = memo(function FigureRow({ row, metric, currency, isTotal = false }) {
  const valueText = formatMetric(metric, row.value, { currency, style: 'full' });
  return (
    <TableColumns
      accessible
      role="group"
      aria-label={describeFigure(row.label, valueText, row)}
      style={styles.row}
      label={<AppText variant={isTotal ? 'subheading' : 'body'}>{row.label}</AppText>}
      value={
        <AppText variant="subheading" isNumeric>
          {valueText}
        </AppText>
      }
      change={<DeltaBadge comparison={row} />}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: 10 },
});
