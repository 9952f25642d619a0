import { useMemo, useState } from 'react';
import { CardSegment } from '../CardSegment.js';
import { ScreenList } from '../ScreenList.js';
import { TableHeader } from './TableHeader.js';
import { TableRow } from './TableRow.js';
import { sortRows } from './tableRows.js';
import { useTableLayout } from './useTableLayout.js';

/**
 * A sortable table of any length that fills a screen, below the scrolling `children`. A pull refreshes `query`, and a
 * new `scrollKey` returns to the top.
 */
export function VirtualizedTable({ query, rows, scrollKey, labelTitle, metric, currency, initialSort, children }) {
  const [sort, setSort] = useState(initialSort);
  const sortedRows = useMemo(() => sortRows(rows, sort), [rows, sort]);
  const layout = useTableLayout(rows, metric, currency);
  const hasRows = rows.length > 0;
  return (
    <ScreenList
      key={scrollKey}
      query={query}
      data={sortedRows}
      initialNumToRender={14}
      ListHeaderComponentStyle={{ flexGrow: hasRows ? 0 : 1 }}
      ListHeaderComponent={
        <>
          {children}
          {hasRows && (
            <CardSegment isFirst>
              <TableHeader labelTitle={labelTitle} layout={layout} sort={sort} onSortChange={setSort} />
            </CardSegment>
          )}
        </>
      }

      renderItem={({ item, index }) => (
        <CardSegment isLast={index === rows.length - 1}>
          <TableRow row={item} layout={layout} />
        </CardSegment>
      )}
    />
  );
}
