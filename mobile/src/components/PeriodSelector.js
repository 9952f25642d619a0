import { PERIODS } from '@daymark/common/periods';
import { translate } from '../i18n/index.js';
import { SegmentedControl } from './SegmentedControl.js';

export function PeriodSelector(controlProps) {
  const options = PERIODS.map((period) => ({ value: period, label: translate(`periods.${period}`) }));
  return <SegmentedControl isProportional label={translate('figures.period')} options={options} {...controlProps} />;
}
