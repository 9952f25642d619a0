import CircleOff from 'lucide-react-native/icons/circle-off';
import { Card } from '../../../components/Card.js';
import { IconRow } from '../../../components/IconRow.js';
import { translate } from '../../../i18n/index.js';

export function UnavailableWidget({ missingDimension }) {
  return (
    <Card isList>
      <IconRow
        icon={CircleOff}
        tone="neutral"
        title={translate('scenarios.widget.failed')}
        subtitle={missingDimension && translate('scenarios.widget.dimensionGone', { dimension: missingDimension })}
      />
    </Card>
  );
}
