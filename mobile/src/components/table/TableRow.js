import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { describeFigure } from '../../i18n/figureTexts.js';
import { AppText } from '../AppText.js';
import { DeltaBadge } from '../DeltaBadge.js';
import { TableColumns } from './TableColumns.js';

export const TableRow = memo(function FigureRow({ row, layout, isTotal = false }) {
  const valueText = layout.formatValue(row.value);
  return (
    <TableColumns
      accessible
      role="group"
      aria-label={describeFigure(row.label, valueText, row)}
      arrangement={layout.arrangement}
      style={styles.row}
      label={<AppText variant={isTotal ? 'subheading' : 'body'}>{row.label}</AppText>}
      value={
        <AppText variant="subheading" isNumeric>
          {valueText}
        </AppText>
      }
      change={layout.hasChanges && <DeltaBadge comparison={row} />}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: 10 },
});
