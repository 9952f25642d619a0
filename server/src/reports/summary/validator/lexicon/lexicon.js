import { FINDING_PHRASES } from './findingPhrases.js';
import { GRAMMAR_PHRASES } from './grammarPhrases.js';
import { MEASURE_PHRASES } from './measurePhrases.js';

/** Expands each `{a|b}` group of `pattern`; an empty alternative makes the group optional. */
function expandPattern(pattern) {
  const group = /\{([^{}]*)\}/.exec(pattern);
  if (!group) return [pattern.trim().replace(/\s+/g, ' ')];
  return group[1].split('|').flatMap((alternative) => expandPattern(pattern.replace(group[0], alternative)));
}

function parseTags(tags) {
  return tags.split(' ').map((tag) => {
    const [type, value, form] = tag.split(':');
    return { type, value, form };
  });
}

/**
 * Every phrase that a summary may contain, with the tokens that it stands for. In the phrase tables, a key is a list
 * of `type:value:form` tags and its value is a comma-separated list of patterns.
 */
export const LEXICON = new Map(
  [GRAMMAR_PHRASES, MEASURE_PHRASES, FINDING_PHRASES].flatMap(Object.entries).flatMap(([tags, patterns]) => {
    const tokens = parseTags(tags);
    return patterns
      .split(',')
      .flatMap(expandPattern)
      .map((phrase) => [phrase, tokens]);
  }),
);

export const MAX_PHRASE_WORD_COUNT = Math.max(...Array.from(LEXICON.keys(), (phrase) => phrase.split(' ').length));
