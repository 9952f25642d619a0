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

/** Shows `change`, by default that of `comparison` in percent. Renders nothing when the change is undefined. */
export function DeltaBadge({ comparison, change = describeChange(comparison), style }) {
  return change && <Badge label={change.text} style={style} {...DIRECTION_PROPS[change.direction]} />;
}
