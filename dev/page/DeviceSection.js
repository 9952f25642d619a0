import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { PanelButton, PanelSection, PanelSwitch } from './panelComponents.js';
import { useObservable } from './useObservable.js';

const LARGE_TEXT_SCALE = 1.5;

export function DeviceSection({ controls: { biometrics, keychain, network }, textScale, onTextScaleChange }) {
  const { isOffline } = useObservable(network.state);
  const { enrolment, enrolmentVersion } = useObservable(biometrics.sensor);
  const keychainKeys = Object.values(useObservable(keychain.state).entries).map(({ key }) => key);
  return (
    <PanelSection title="Phone">
      <PanelSwitch label="Airplane mode" value={isOffline} onValueChange={network.setOffline} />
      <PanelSwitch
        label="Large text"
        value={textScale > 1}
        onValueChange={(isLarge) => onTextScaleChange(isLarge ? LARGE_TEXT_SCALE : 1)}
      />
      <PanelSwitch
        label="Fingerprints enrolled"
        value={enrolment === 'strong'}
        onValueChange={(isEnrolled) => {
          biometrics.sensor.set({ enrolment: isEnrolled ? 'strong' : 'none' });
          biometrics.changeEnrolment();
        }}
      />
      <PanelButton
        label="Change enrolled fingerprints"
        description={`Set ${enrolmentVersion}. The app notices at its next launch.`}
        onPress={biometrics.changeEnrolment}
      />
      <PanelButton label="Relaunch the app" onPress={() => location.assign('/')} />
      <AppText variant="footnote">Keychain: {keychainKeys.join(', ') || 'empty'}</AppText>
    </PanelSection>
  );
}
