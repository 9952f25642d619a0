import { useSelector } from 'react-redux';
import { selectCurrentWorkspace } from './session/selectors.js';

export const useCurrency = () => useSelector(selectCurrentWorkspace).currency;
