import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconTile } from '../../../components/IconTile.js';
import { NOTE_ICONS } from './noteIcons.js';

/** A context fact or a verdict. Its message runs to several lines, so the icon stays at the top. */
export function NoteRow({ note: { kind, title, message } }) {
  return (
    <View accessible style={styles.row}>
      <IconTile {...NOTE_ICONS[kind]} />
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textBody">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
