import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Divider } from '../../../components/Divider.js';
import { TableHeader } from '../../../components/table/TableHeader.js';
import { TableRow } from '../../../components/table/TableRow.js';
import { LARGEST_FIRST, NEWEST_FIRST, sortRows } from '../../../components/table/tableRows.js';
import { useTableLayout } from '../../../components/table/useTableLayout.js';
import { translate } from '../../../i18n/index.js';
import { buildTotalRow, buildWidgetRows, formatCount, getRowsTitle } from './widgetContent.js';

const MAX_COMPLETE_ROW_COUNT = 12;
const PREVIEW_ROW_COUNT = 10;

/** A `table` widget. A long table shows its first rows, so the widgets below stay in reach, and opens in full. */
export function TablePreview({ widget, period, currency, onOpenTable }) {
  const { metric, dimension } = widget;
  const [sort, setSort] = useState(dimension ? LARGEST_FIRST : NEWEST_FIRST);
  const rows = useMemo(() => sortRows(buildWidgetRows(widget, period), sort), [widget, period, sort]);
  const isComplete = rows.length <= MAX_COMPLETE_ROW_COUNT;
  const visibleRows = isComplete ? rows : rows.slice(0, PREVIEW_ROW_COUNT);
  const totalRow = buildTotalRow(widget);
  const layout = useTableLayout([...visibleRows, totalRow], metric, currency);
  return (
    <View style={styles.table}>
      <TableHeader labelTitle={getRowsTitle(widget, period)} layout={layout} sort={sort} onSortChange={setSort} />
      <Divider />
      {visibleRows.map((row) => (
        <Fragment key={row.key}>
          <TableRow row={row} layout={layout} />
          <Divider />
        </Fragment>
      ))}
      {!isComplete && (
        <>
          <Button
            variant="text"
            label={translate('scenarios.widget.showAll', { count: formatCount(rows.length) })}
            onPress={() => onOpenTable({ metric, dimension, sort })}
          />
          <Divider />
        </>
      )}
      <TableRow isTotal row={totalRow} layout={layout} />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -10 },
});
