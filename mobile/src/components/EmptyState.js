import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} style={styles.icon} />
      <AppText variant="heading" headingLevel={2} style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {onAction && <Button variant="secondary" label={actionLabel} style={styles.action} onPress={() => onAction()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 32,
    paddingBottom: 56,
  },
  icon: { marginBottom: 12 },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 14 },
});
