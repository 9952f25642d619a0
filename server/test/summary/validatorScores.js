import { readdirSync, readFileSync } from 'node:fs';
import { buildFacts } from '../../src/reports/summary/facts/buildFacts.js';
import { validateSentence } from '../../src/reports/summary/validator/validateSentence.js';
import { listCorruptions } from './corruptions.js';
import { ANALYSES } from './fixtures/analyses.js';

/** `{ key, fact, facts }` for every fact of ANALYSES. `key` is `<analysis name>/<fact id>`. */
export const FACT_ENTRIES = Object.entries(ANALYSES).flatMap(([name, analysis]) =>
  buildFacts(analysis, 'USD').map((fact, _, facts) => ({ key: `${name}/${fact.id}`, fact, facts })),
);

const FIXTURE_DIRECTORY = new URL('./fixtures/', import.meta.url);

const listFileNames = (prefix) => readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith(prefix));

export const REWORDING_FILE_NAMES = listFileNames('modelWrittenRewordings');
export const ERROR_FILE_NAMES = listFileNames('modelWrittenErrors');

/** Returns the `[{ key, text }]` of a fixture file. */
export const readSentences = (fileName) => JSON.parse(readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8'));

/** Returns the `[{ key, text }]` corruptions of `kind`, for one fact of each sentence form. */
export function generateCorruptions(kind) {
  const entriesByForm = new Map(FACT_ENTRIES.map((entry) => [entry.fact.text.replace(/\d[\d.,]*K?/g, '#'), entry]));
  return [...entriesByForm.values()].flatMap(({ key, fact }) =>
    listCorruptions(fact, kind).map((text) => ({ key, text })),
  );
}

/** Returns whether the validator accepts `text` for the fact `key`, as the first sentence or the one after it. */
export function isAccepted({ key, text }) {
  const {
    fact,
    facts: [primaryFact],
  } = FACT_ENTRIES.find((entry) => entry.key === key);
  return validateSentence(text, fact, fact === primaryFact ? undefined : primaryFact).length === 0;
}
