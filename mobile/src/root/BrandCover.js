import { View } from 'react-native';
import { BrandMark } from '../components/BrandMark.js';
import { translate } from '../i18n/index.js';
import { useStyles } from '../theme/ThemeProvider.js';

/** An opaque layer with the mark, shown behind the launch prompt and over the figures in the app switcher. */
export function BrandCover() {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={translate('signIn.appName')} style={styles.cover}>
      <BrandMark />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
