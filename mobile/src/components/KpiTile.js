import { StyleSheet, View } from 'react-native';
import { translate } from '../i18n/index.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { DeltaBadge } from './DeltaBadge.js';

/** A Card with a metric's name, value and change. With `isNarrow`, the change is below the value, not beside the name. */
export function KpiTile({ metric, valueText, change, isNarrow, children, ...cardProps }) {
  const name = translate(`metrics.shortName.${metric}`);
  return (
    <Card aria-label={[name, valueText, change?.text].filter(Boolean).join(', ')} style={styles.tile} {...cardProps}>
      <View style={styles.header}>
        <AppText variant="caption">{name}</AppText>
        {!isNarrow && <DeltaBadge change={change} />}
      </View>
      <AppText variant="figure" isNumeric>
        {valueText}
      </AppText>
      {isNarrow && <DeltaBadge change={change} style={styles.stackedBadge} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 3, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
    marginRight: -3,
  },
  stackedBadge: { alignSelf: 'flex-start' },
});
