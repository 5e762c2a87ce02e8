import pluralize from 'pluralize';

/** Matches any of the space-separated `terms`, which are regular expression sources. */
export function createAlternation(terms: string): string {
  return `(?:${terms.trim().split(/\s+/).join('|')})`;
}

export const ACTION_VERB = createAlternation(`
  arrange bag bin bring brush bundle carry clean clear close coil collect drain drape drop dry
  dust empty file fill flatten fluff fold gather hang hoover lay lift line load make mop move open
  pack pair pick pile place plump polish pop pour pull push put recycle remove replace return
  rinse roll scrape scrub set shake shelve slide smooth soak sort sponge spray spread stack stand
  store straighten strip sweep switch take throw tie tip toss tuck turn unload unpack unplug
  untangle vacuum wash water wheel wind wipe wrap zip`);

export const PREPOSITION = createAlternation(`
  around at behind beside by for from in inside into near off on onto over to under until with`);

const FUNCTION_WORD = createAlternation(`
  a all an and any away back down few it its just more my of one other out so some that the them
  then these this those up you your`);
const IGNORED_WORD_PATTERN = new RegExp(`^(?:${FUNCTION_WORD}|${PREPOSITION})$`);

/** Indexed by value. */
export const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

export function formatCount(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Returns NaN if `word` is neither a number word nor digits. */
export function parseCount(word: string): number {
  const index = NUMBER_WORDS.indexOf(word.toLowerCase());
  return index >= 0 ? index : Number(word);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equal for texts that differ only in letter case, punctuation or articles. */
export function getStepKey(text: string): string {
  return listWords(text)
    .filter((word) => !/^(?:a|an|the|your)$/.test(word))
    .join(' ');
}

function listContentWords(text: string): string[] {
  return listWords(text)
    .filter((word) => !IGNORED_WORD_PATTERN.test(word) && Number.isNaN(parseCount(word)))
    .map((word) => pluralize.singular(word));
}

/** For example "mug" for "two blue mugs on the desk". Empty if `phrase` has no noun. */
export function getHeadNoun(phrase: string): string {
  const [nounPhrase = ''] = phrase.split(new RegExp(` ${PREPOSITION} `, 'i'));
  return listContentWords(nounPhrase).at(-1) ?? '';
}

export function mentionsObject(text: string, objectName: string): boolean {
  return listContentWords(text).includes(getHeadNoun(objectName));
}

/** The object that `text` names first, which is its direct object. */
export function findMentionedObject(text: string, objectNames: string[]): string | undefined {
  const namesByNoun = new Map(objectNames.map((name) => [getHeadNoun(name), name]));
  return listContentWords(text)
    .map((word) => namesByNoun.get(word))
    .find((name) => name !== undefined);
}

export function sharesContentWord(text: string, otherText: string): boolean {
  const otherWords = listContentWords(otherText);
  return listContentWords(text).some((word) => otherWords.includes(word));
}
