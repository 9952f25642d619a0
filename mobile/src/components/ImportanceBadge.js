import Zap from 'lucide-react-native/icons/zap';
import { translate } from '../i18n/index.js';
import { Badge } from './Badge.js';

const IMPORTANCE_PROPS = {
  high: { tone: 'warning', icon: Zap },
  normal: { tone: 'accent' },
  low: { tone: 'neutral' },
};

export function ImportanceBadge({ importance }) {
  return <Badge label={translate(`common.importance.${importance}`)} {...IMPORTANCE_PROPS[importance]} />;
}
