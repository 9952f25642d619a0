import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { estimateFigureWidth } from '../../../theme/figureWidth.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { SignedFigure } from './SignedFigure.js';

// A tile's padding, borders and arrow.
const TILE_INSETS = 44;
const MAX_TILE_BASIS = 145;

/** The two parts of a split, side by side where their amounts fit. */
export function SplitTiles({ parts }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useTheme();
  const amountTexts = parts.map(({ amount }) => amount.text);
  const flexBasis = Math.min(
    MAX_TILE_BASIS * fontScale,
    estimateFigureWidth(amountTexts, 'heading', fontScale) + TILE_INSETS,
  );
  return (
    <View style={styles.tiles}>
      {parts.map(({ label, amount, detail }) => (
        <Card key={label} accessible variant="inset" style={[styles.tile, { flexBasis }]}>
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

const createStyles = ({ radii }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1, gap: 3, padding: 12, borderRadius: radii.control },
});
