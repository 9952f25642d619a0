import { StyleSheet } from 'react-native';
import { translate } from '../i18n/index.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { DeltaBadge } from './DeltaBadge.js';

/** A Card with a metric's name, value and change. With `isNarrow`, the change is below the value, not beside the name. */
export function KpiTile({ metric, valueText, change, isNarrow, children, ...cardProps }) {
  const name = translate(`metrics.shortName.${metric}`);
  return (
    <Card aria-label={[name, valueText, change?.text].filter(Boolean).join(', ')} style={styles.tile} {...cardProps}>
      <AppText variant="caption" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="figure" isNumeric>
        {valueText}
      </AppText>
      <DeltaBadge change={change} style={isNarrow ? styles.stackedBadge : styles.cornerBadge} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 3, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10 },
  name: { marginVertical: 2 },
  cornerBadge: { position: 'absolute', top: 12, right: 11 },
  stackedBadge: { alignSelf: 'flex-start' },
});
