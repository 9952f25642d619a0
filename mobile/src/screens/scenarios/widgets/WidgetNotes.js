import { StyleSheet, View } from 'react-native';
import { Note } from '../../../components/Note.js';
import { listWidgetNotes } from './widgetContent.js';

export function WidgetNotes({ widget, period, style }) {
  const notes = listWidgetNotes(widget, period);
  if (notes.length === 0) return null;
  return (
    <View style={[styles.notes, style]}>
      {notes.map((text) => (
        <Note key={text} text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 6 },
});
