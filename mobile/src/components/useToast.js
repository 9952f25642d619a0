import { useContext } from 'react';
import { OverlayContext } from './overlayContext.js';

/** Returns `showToast({ message, actionLabel, onAction })`. A new toast replaces the visible one, and null hides it. */
export const useToast = () => useContext(OverlayContext).showToast;
