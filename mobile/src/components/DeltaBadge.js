import { describeChange } from '@daymark/common/numberFormats';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Badge } from './Badge.js';

const DIRECTION_PROPS = {
  up: { tone: 'positive', icon: ArrowUp },
  down: { tone: 'negative', icon: ArrowDown },
  flat: { tone: 'neutral' },
  new: { tone: 'accent' },
};

/** `comparison` is `{ value, priorValue, deltaPct }`. Renders nothing when the change is undefined. */
export function DeltaBadge({ comparison, style }) {
  const change = describeChange(comparison);
  return change && <Badge label={change.text} style={style} {...DIRECTION_PROPS[change.direction]} />;
}
