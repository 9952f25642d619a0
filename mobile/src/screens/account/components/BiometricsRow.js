import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconRow } from '../../../components/IconRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useBiometricSensor } from '../../../components/useBiometricSensor.js';
import { useToast } from '../../../components/useToast.js';
import { translate } from '../../../i18n/index.js';
import { disableBiometrics } from '../../../redux/session/biometricThunks.js';
import { selectIsBiometricEnabled } from '../../../redux/session/selectors.js';
import { BiometricsForm } from './BiometricsForm.js';

export function BiometricsRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isEnabled = useSelector(selectIsBiometricEnabled);
  const sensor = useBiometricSensor();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function handleValueChange(shouldEnable) {
    if (shouldEnable) setIsSheetVisible(true);
    else
      dispatch(disableBiometrics()).catch(() => showToast({ message: translate('account.biometrics.disableFailed') }));
  }

  const rowProps = {
    icon: sensor.icon,
    title: translate('account.biometrics.title'),
    subtitle: translate(`account.biometrics.subtitles.${sensor.kind ?? 'any'}`),
  };
  if (sensor.kind === 'none' && !isEnabled) return <IconRow tone="neutral" {...rowProps} />;
  return (
    <>
      <SwitchRow value={isEnabled} onValueChange={handleValueChange} {...rowProps} />
      <Sheet isVisible={isSheetVisible} title={translate('account.biometrics.sheetTitle')} onClose={closeSheet}>
        <BiometricsForm onEnabled={closeSheet} />
      </Sheet>
    </>
  );
}
