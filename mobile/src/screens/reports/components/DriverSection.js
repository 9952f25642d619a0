import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Divider } from '../../../components/Divider.js';
import { useTheme } from '../../../theme/ThemeProvider.js';
import { DriverRow } from './DriverRow.js';
import { NoteRow } from './NoteRow.js';
import { SplitTiles } from './SplitTiles.js';

// The margins of the screen and the card, plus the figures of a row.
const RESERVED_WIDTH = 200;
const NAME_CHARACTER_WIDTH = 8.5;
const MAX_NAME_LINE_COUNT = 2;

/** One of the `sections` of `describeReport`: the notes that explain a metric's change, then its list. */
export function DriverSection({ section: { title, notes, list, split }, currency }) {
  const { isLargeText } = useTheme();
  const maxInlineNameLength =
    (MAX_NAME_LINE_COUNT * (useSafeAreaFrame().width - RESERVED_WIDTH)) / NAME_CHARACTER_WIDTH;
  const isStacked = isLargeText || list?.rows.some(({ name }) => name.length > maxInlineNameLength);
  // A list with nothing above it is captioned in the card's header.
  const hasOwnHeader = list !== null && (notes.length > 0 || list.heading !== null);
  return (
    <Card title={title} subtitle={split?.title ?? (hasOwnHeader ? null : list?.caption)}>
      <View style={styles.content}>
        {split && <SplitTiles parts={split.parts} />}
        {notes.map((note) => (
          <NoteRow key={note.kind} note={note} />
        ))}
        {list && notes.length > 0 && <Divider />}
        {hasOwnHeader && (
          <View style={styles.listHeader}>
            {list.heading ? (
              <AppText variant="overline" color="textBody" headingLevel={3}>
                {list.heading}
              </AppText>
            ) : null}
            <AppText variant="caption">{list.caption}</AppText>
          </View>
        )}
        {list?.rows.map((row, index) => (
          <DriverRow key={`${index}:${row.name}`} row={row} currency={currency} isStacked={isStacked} />
        ))}
        {list?.footnote ? <AppText variant="footnote">{list.footnote}</AppText> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18 },
  listHeader: { gap: 4 },
});
