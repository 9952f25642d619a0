import { createContext } from 'react';

/** Holds `{ setSheet, showToast }`; see OverlayProvider. */
export const OverlayContext = createContext(null);
