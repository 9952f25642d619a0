import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Table from 'lucide-react-native/icons/table';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/CardSegment.js';
import { IconRow } from '../../../components/IconRow.js';
import { FavoriteButton } from './FavoriteButton.js';

const WIDGET_ICONS = { bar: ChartBar, line: ChartLine, table: Table };

export const ScenarioRow = memo(function ScenarioListRow({ scenario, isFirst, isLast, onOpen }) {
  const { id, name, group, widgets, isFavorite } = scenario;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <IconRow
        icon={widgets.map(({ type }) => WIDGET_ICONS[type]).find(Boolean) ?? Gauge}
        title={name}
        subtitle={group.name}
        subtitleLineCount={1}
        aria-label={`${name}, ${group.name}`}
        onPress={() => onOpen(scenario)}
        trailing={<FavoriteButton scenarioId={id} name={name} isFavorite={isFavorite} style={styles.star} />}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  star: { marginRight: -10 },
});
