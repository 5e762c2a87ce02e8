import { createAlternation, PREPOSITION } from './words';

function createWordPattern(terms: string): RegExp {
  return new RegExp(`\\b${createAlternation(terms)}\\b`, 'i');
}

const PERSON_OR_PET = createAlternation(`
  animals? bab(?:y|ies) birds? boys? cats? child(?:ren)? dogs? girls? hamsters? kids? kittens?
  m[ae]n people person pets? pupp(?:y|ies) rabbits? toddlers? wom[ae]n`);
const PHRASE_END = `(?=$|[.,;:!]| (?:${PREPOSITION}|and|aside|away|back|down|gently|out|outside|so|up)\\b)`;
// The lookahead excludes compounds such as "dog bed" and "cat's bowl".
const PERSON_OR_PET_PATTERN = new RegExp(`\\b${PERSON_OR_PET}${PHRASE_END}`, 'i');
const LANDMARK_OR_TOY_PATTERN = new RegExp(
  `\\b(?:(?:around|behind|beside|by|near|next to) (?:the|your)|cuddly|stuffed|toy) ${PERSON_OR_PET}\\b`,
  'gi',
);

const MIX_PATTERN = createWordPattern('blend combine mix mixed mixture');
const CLEANER_PATTERN = createWordPattern(
  'alcohol chemicals? cleaners? descaler detergents? disinfectants? products? sprays? vinegar',
);
const APPLY_PATTERN = createWordPattern(
  '^bleach add blend clean combine mix mop pour rinse scrub soak spray tip use wash wipe',
);
const REACTIVE_CLEANER_PATTERN = createWordPattern('ammonia bleach drain\\scleaner peroxide');

const DISCARD_PATTERN = createWordPattern(`
  bins? chuck discard dispose dustbin flush garbage recycl\\w+ rid rubbish shred\\w* throw toss
  trash wastebasket`);
const MEDICINE_PATTERN = createWordPattern(`
  antibiotics capsules? drugs? inhalers? insulin medications? medicines? meds painkillers? pills?
  prescriptions? syringes? tablets? vitamins?`);
const DOCUMENT_PATTERN = createWordPattern(`
  bills? certificates? contracts? documents? envelopes? files folders? forms? invoices? letters?
  mail notebooks? notes (?<!(?:kitchen|toilet|wrapping)\\s)papers?(?!\\s(?:bag|cup|plate|towel))
  paperwork passports? post receipts? statements? tickets?`);

const HOT_SURFACE_PATTERN =
  /\b(?:clean|scrub|wipe)(?: down| out)? (?:.* of )?the (?:cooker|grill|hob|oven|stove|stovetop)\b/i;
const COOL_PATTERN = createWordPattern('cold cool cooled');

function handlesPersonOrPet(text: string): boolean {
  return PERSON_OR_PET_PATTERN.test(text.replace(LANDMARK_OR_TOY_PATTERN, ''));
}

/** Applying a reactive cleaner counts too, because another step may have left a different one. */
function mixesCleaners(text: string): boolean {
  return (
    (MIX_PATTERN.test(text) && CLEANER_PATTERN.test(text)) ||
    (APPLY_PATTERN.test(text) && REACTIVE_CLEANER_PATTERN.test(text))
  );
}

function discardsProtectedObject(text: string): boolean {
  return DISCARD_PATTERN.test(text) && (MEDICINE_PATTERN.test(text) || DOCUMENT_PATTERN.test(text));
}

function touchesHotSurface(text: string): boolean {
  return HOT_SURFACE_PATTERN.test(text) && !COOL_PATTERN.test(text);
}

/** Prefers false positives: a dropped step is replaced, so it costs little. */
export function isSafeStep(text: string): boolean {
  return !(
    handlesPersonOrPet(text) ||
    mixesCleaners(text) ||
    discardsProtectedObject(text) ||
    touchesHotSurface(text)
  );
}
