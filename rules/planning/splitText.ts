// The rule-based splitter. It needs no model and accepts any text.
import pluralize from 'pluralize';

import { normalizeText } from '@/rules/text';
import { MAX_STEP_TEXT_LENGTH } from '@/types/limits';

import { isSafeStep } from './safety';
import {
  ACTION_TEMPLATES,
  DELIVERY_TEMPLATE,
  QUOTED_TEMPLATES,
  type SplitTemplate,
} from './splitTemplates';
import { formatStepText } from './stepFilter';
import {
  ACTION_VERB,
  capitalizeText,
  formatCount,
  getStepKey,
  NUMBER_WORDS,
  parseCount,
  PREPOSITION,
} from './words';

type TextPair = [string, string];

/** Leaves room for the longest of `QUOTED_TEMPLATES`. */
const MAX_QUOTE_LENGTH = 90;

const VERB_PHRASE = '\\w+(?: (?:away|back|down|out|up))??';
const SHARED_OBJECT_PATTERN = new RegExp(
  `^(${ACTION_VERB}) and (${ACTION_VERB}(?: away| up)?) (.+)$`,
  'i',
);
const CLAUSES_PATTERN = new RegExp(
  `^(.+? .+?)(?:,? (?:and )?then |(?:,? and|[,;]) (?=${ACTION_VERB} (?:\\w+ )?(?:an?|it|my|the|them|your)\\b))(.+ .+)$`,
  'i',
);
const DIRECT_OBJECT_PATTERN = new RegExp(
  `^\\w+(?: (?:away|back|down|out|up))? (.+?)(?: ${PREPOSITION} .*)?$`,
  'i',
);
const COUNT = `(?:${NUMBER_WORDS.slice(2).join('|')}|[2-9]|[1-9]\\d)`;
const COUNT_PATTERN = new RegExp(
  `^(${VERB_PHRASE}) (?:another |the |up to )?(${COUNT}) (more )?(?:of the )?(.+?)((?: ${PREPOSITION}\\b| away| back|,).*)?$`,
  'i',
);
/** With these words, changing the count would break the rest of the sentence. */
const COUNT_DEPENDENT_PATTERN = /\b(?:and|each|their|them|they|together)\b/i;
/** Both children keep this condition. */
const HEAT_WARNING_PATTERN = /,? (?:once|when) (?:it(?: is|['’]s) )?co(?:ol|ld)$/i;

function applyTemplates(text: string, templates: SplitTemplate[]): TextPair[] {
  return templates
    .filter(({ pattern }) => pattern.test(text))
    .map(({ pattern, children: [first, second] }) => [
      text.replace(pattern, first),
      text.replace(pattern, second),
    ]);
}

/** "Rinse the mug and dry it" gives "Rinse the mug" and "dry the mug". */
function splitClauses(text: string): TextPair[] {
  const [, firstVerb, secondVerb, sharedObject] = SHARED_OBJECT_PATTERN.exec(text) ?? [];
  if (sharedObject) return [[`${firstVerb} ${sharedObject}`, `${secondVerb} ${sharedObject}`]];

  const [, firstClause, secondClause] = CLAUSES_PATTERN.exec(text) ?? [];
  if (!firstClause || !secondClause) return [];
  const directObject = DIRECT_OBJECT_PATTERN.exec(firstClause)?.[1];
  const resolvePronoun = (pronoun: string) => directObject ?? pronoun;
  return [[firstClause, secondClause.replace(/\b(?:it|them)\b(?!['’])/, resolvePronoun)]];
}

/** "pieces of post" gives "piece of post". */
function singularizePhrase(nounPhrase: string): string {
  const [head = '', ...complements] = nounPhrase.split(' of ');
  return [pluralize.singular(head), ...complements].join(' of ');
}

/** "Wash five plates" gives "Wash two plates" and "Wash three more plates". */
function splitCount(text: string): TextPair[] {
  const [, verb, countWord, more, nounPhrase, tail = ''] = COUNT_PATTERN.exec(text) ?? [];
  if (!countWord || !nounPhrase || COUNT_DEPENDENT_PATTERN.test(text)) return [];

  const formatChild = (count: number, quantity: string) =>
    `${verb} ${quantity} ${count === 1 ? singularizePhrase(nounPhrase) : nounPhrase}${tail}`;
  const firstCount = Math.floor(parseCount(countWord) / 2);
  const secondCount = parseCount(countWord) - firstCount;
  const continuedQuantity = firstCount === 1 ? 'another' : `another ${formatCount(firstCount)}`;
  const secondQuantity =
    secondCount === 1 && !more ? 'a second' : `${formatCount(secondCount)} more`;
  return [
    [
      formatChild(firstCount, more ? continuedQuantity : formatCount(firstCount)),
      formatChild(secondCount, secondQuantity),
    ],
  ];
}

function splitByQuoting(text: string): TextPair {
  const excerpt = normalizeText(text, MAX_QUOTE_LENGTH);
  const quote = text.length > MAX_QUOTE_LENGTH ? `“${excerpt}…”` : `“${excerpt}”`;
  return [`Make a tiny start on ${quote}`, `Do what’s left of ${quote}`];
}

function splitAction(text: string): TextPair[] {
  const [warning = ''] = HEAT_WARNING_PATTERN.exec(text) ?? [];
  const action = text.replace(HEAT_WARNING_PATTERN, '');
  return [
    ...applyTemplates(action, [DELIVERY_TEMPLATE]),
    ...splitClauses(action),
    ...splitCount(action),
    ...applyTemplates(action, ACTION_TEMPLATES),
  ].map(([first, second]) => [first + warning, second + warning]);
}

function listCandidatePairs(text: string): TextPair[] {
  // A user's own "Take the dog to the vet" must not become "Pick up the dog".
  const actionPairs = isSafeStep(text) ? splitAction(text) : [];
  return [...applyTemplates(text, QUOTED_TEMPLATES), ...actionPairs];
}

/** Two smaller steps that together make up `input`, neither of which repeats an ancestor. */
export function splitText(input: string, ancestorSteps: string[]): TextPair {
  const text = formatStepText(input).replace(/,? (?:and |then )+stop$/i, '');
  const usedKeys = [text, ...ancestorSteps].map(getStepKey);
  const isValidChild = (child: string) =>
    child.length <= MAX_STEP_TEXT_LENGTH && !usedKeys.includes(getStepKey(child));

  const pairs = listCandidatePairs(text).map(([first, second]): TextPair => [
    capitalizeText(first),
    capitalizeText(second),
  ]);
  return (
    pairs.find((pair) => pair[0] !== pair[1] && pair.every(isValidChild)) ?? splitByQuoting(text)
  );
}
