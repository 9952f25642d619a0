import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { translate } from '../../../i18n/index.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { splitAtFigures } from '../texts/summaryFigures.js';

const SOURCE_ICONS = { model: ShieldCheck, template: FileText };

export function SummaryCard({ summary, source }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const SourceIcon = SOURCE_ICONS[source];
  const emphasizeFigures = (paragraph) =>
    splitAtFigures(paragraph).map((text, index) =>
      index % 2 === 0 ? (
        text
      ) : (
        <AppText key={index} style={styles.figure}>
          {text}
        </AppText>
      ),
    );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Sparkles size={18} color={colors.ai} />
        <AppText variant="heading" headingLevel={2}>
          {translate('reports.summary.title')}
        </AppText>
      </View>
      {summary.split('\n\n').map((paragraph, index) => (
        <AppText key={index} color="textBody" selectable>
          {emphasizeFigures(paragraph)}
        </AppText>
      ))}
      <View style={styles.row}>
        <SourceIcon size={15} color={colors.textSecondary} />
        <AppText variant="footnote" style={styles.source}>
          {translate(`reports.summary.${source}`)}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ fonts }) => ({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { fontFamily: fonts.semibold },
  source: { flex: 1 },
});
