import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { useStyles } from '../../../theme/ThemeProvider.js';
import { SignedFigure } from './SignedFigure.js';

export function SplitTiles({ parts }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tiles}>
      {parts.map(({ label, amount, detail }) => (
        <Card key={label} accessible variant="inset" style={styles.tile}>
          <AppText variant="caption" color="textBody">
            {label}
          </AppText>
          <SignedFigure amount={amount} />
          <AppText variant="footnote">{detail}</AppText>
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ radii, fontScale }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 145 * fontScale, gap: 3, padding: 12, borderRadius: radii.control },
});
