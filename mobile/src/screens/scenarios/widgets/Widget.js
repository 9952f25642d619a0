import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { BarList } from './BarList.js';
import { FigureTiles } from './FigureTiles.js';
import { FigureWidget } from './FigureWidget.js';
import { SeriesChart } from './SeriesChart.js';
import { TablePreview } from './TablePreview.js';
import { UnavailableWidget } from './UnavailableWidget.js';
import { getWidgetTitle } from './widgetContent.js';
import { WidgetNotes } from './WidgetNotes.js';

const SERIES_BODIES = { line: SeriesChart, bar: SeriesChart, table: TablePreview };
const BREAKDOWN_BODIES = { kpi: FigureTiles, line: SeriesChart, bar: BarList, table: TablePreview };

function WidgetCard(props) {
  const { widget, period } = props;
  const { type, dimension, data } = widget;
  if (!data) return <UnavailableWidget missingDimension={dimension} />;
  if (type === 'kpi' && !dimension) return <FigureWidget {...props} />;
  // A newer server can send a type that this release of the app does not have.
  const Body = (dimension ? BREAKDOWN_BODIES : SERIES_BODIES)[type];
  if (!Body) return <UnavailableWidget />;

  const title = getWidgetTitle(widget, period);
  const isTable = type === 'table';
  return (
    <Card role="figure" aria-label={title} title={title} style={isTable && styles.tableCard}>
      <Body {...props} title={title} />
      <WidgetNotes widget={widget} period={period} style={isTable ? styles.tableNotes : styles.notes} />
    </Card>
  );
}

/** Draws `widget` for `period`. An error while it renders replaces only this widget. */
export const Widget = memo(function IsolatedWidget(props) {
  return (
    <ErrorBoundary fallback={<UnavailableWidget />} resetKeys={[props.widget]}>
      <WidgetCard {...props} />
    </ErrorBoundary>
  );
});

const styles = StyleSheet.create({
  notes: { marginTop: 12 },
  tableCard: { paddingBottom: 4 },
  tableNotes: { marginTop: 2, marginBottom: 12 },
});
