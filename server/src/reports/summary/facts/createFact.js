import { METRIC_NAMES } from '../wording.js';

/** `required` facts are in every summary and `essential` ones in every template; the others fill the word budget. */
export const PRIORITIES = { required: 0, essential: 1, high: 2, medium: 3, low: 4 };

/**
 * Returns a fact with its defaults.
 * - `id`, `text`: what the model receives. `text` is one sentence that is correct in any position.
 * - `shortText`: optional; replaces `text` after a sentence about the same metric.
 * - `metric`: the metric that `text` is about.
 * - `names`, `excludedNames`, `mixName`: the phrases of `text` that contain imported text.
 * - `factors`: the terms between which `text` splits a change.
 * - `implications`: other true statements, whose claims a rewording of `text` may also make.
 * - `dependencyIds`: facts that a summary must include together with this one.
 */
export const createFact = (fields) => ({
  names: [],
  excludedNames: [],
  mixName: null,
  factors: [],
  implications: [],
  dependencyIds: [],
  ...fields,
});

/** Returns `{ text, shortText }`: the results of `writeText` for a phrase such as " in sales", and for none. */
export const writeTextVariants = (metric, writeText) => ({
  text: writeText(` in ${METRIC_NAMES[metric]}`),
  shortText: writeText(''),
});
