import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext.js';
import { useAppState } from '../services/useAppState.js';

/** Returns `{ kind, icon }`. `kind` is null until known, and is read again after a visit to the system settings. */
export function useBiometricSensor() {
  const { biometrics } = useServices();
  const appState = useAppState();
  const [kind, setKind] = useState(null);
  useEffect(() => {
    biometrics.getSensorKind().then(setKind);
  }, [biometrics, appState]);
  return { kind, icon: kind === 'fingerprint' ? Fingerprint : ScanFace };
}
