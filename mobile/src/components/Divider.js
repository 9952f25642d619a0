import { View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = ({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
});
