import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { Button } from '@daymark/mobile/src/components/Button.js';
import { Card } from '@daymark/mobile/src/components/Card.js';
import { useStyles } from '@daymark/mobile/src/theme/ThemeProvider.js';
import { View } from 'react-native';
import { useObservable } from './useObservable.js';

/** Draws the operating system's share sheet, with the link that the app passed to it. */
export function ShareSheet({ share }) {
  const styles = useStyles(createStyles);
  const { content, dismiss } = useObservable(share.sheet);
  if (content === null) return null;
  return (
    <View style={styles.scrim}>
      <Card role="dialog" aria-label="Share sheet" title="Share link" subtitle="Simulated system share sheet">
        <AppText color="accent" selectable style={styles.link}>
          {content.url}
        </AppText>
        <Button label="Done" onPress={dismiss} />
      </Card>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: 12,
    paddingBottom: 34,
    backgroundColor: colors.scrim,
  },
  link: { marginBottom: 16 },
});
