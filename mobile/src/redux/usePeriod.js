import { useDispatch, useSelector } from 'react-redux';
import { periodChosen, selectPeriod } from './preferencesSlice.js';

/** Returns `[period, setPeriod]` for the remembered period, which every screen with figures shares. */
export function usePeriod() {
  const dispatch = useDispatch();
  return [useSelector(selectPeriod), (period) => dispatch(periodChosen(period))];
}
