// A comparison is `{ value, priorValue, deltaPct }`, as returned by `compareMetric`.
import { NORMAL_IMPORTANCE_PCT } from '@daymark/common/importance';
import { isNewValue } from '@daymark/common/metrics';
import Big from 'big.js';

/** Returns `value − priorValue` in decimal arithmetic, or null when either is null. */
export const getChangeAmount = ({ value, priorValue }) =>
  value === null || priorValue === null ? null : Big(value).minus(priorValue).toNumber() + 0;

/** Returns whether `comparison` is too small a move to need an explanation. */
export const isSteady = (comparison) =>
  !isNewValue(comparison) && Math.abs(comparison.deltaPct ?? 0) < NORMAL_IMPORTANCE_PCT;
