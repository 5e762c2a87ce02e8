/** Replaces a zone name that is missing or blocked. */
export const DEFAULT_ZONE = 'Around the room';

/** Regular expression sources. Each must match whole words. */
const BLOCKED_TERMS = [
  // Judgements of the space.
  'appalling',
  'awful',
  'bomb ?site',
  'chao(?:s|tic)',
  'disast(?:ers?|rous)',
  'disgrace(?:ful)?',
  'disgust\\w*',
  'dreadful',
  'eyesores?',
  'filth\\w*',
  'foul',
  'gross',
  'grotty',
  'horri(?:ble|bly|d|fic)',
  'hovel',
  'nast(?:y|ier|iest|iness)',
  'pig[ -]?sty',
  'repulsive',
  'revolting',
  'smelly',
  'squal(?:id|or)',
  'stink\\w*',
  'terribl[ey]',
  'unacceptable',
  'unhygienic',
  'unsanitary',
  'vile',
  'yuck\\w*',
  // Judgements of the person.
  'ashamed',
  'careless\\w*',
  'embarrass\\w*',
  'hoard\\w*',
  'hopeless',
  'irresponsible',
  'laz(?:y|ier|iest|ily|iness)',
  'neglect\\w*',
  'pathetic',
  'procrastinat\\w*',
  'shame(?:ful|fully)?',
  'slob(?:s|by|bish)?',
  'sloppy',
  'slovenly',
  'stupid',
  // Lectures.
  'how could you',
  'no excuses?',
  "should(?:n['’]t| not)? have",
  "should['’]ve",
  'you (?:really )?(?:should|ought)',
];

const BLOCKED_PATTERN = new RegExp(`\\b(?:${BLOCKED_TERMS.join('|')})\\b`, 'g');

export function listBlockedWords(text: string): string[] {
  return text.toLowerCase().replace(/\s+/g, ' ').match(BLOCKED_PATTERN) ?? [];
}

/** Applies to generated text and the app's own wording, never to text that the user typed. */
export function containsBlockedWord(text: string): boolean {
  return listBlockedWords(text).length > 0;
}
