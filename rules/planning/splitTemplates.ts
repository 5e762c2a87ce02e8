// Each template rewrites one kind of step as two smaller ones. The children match further
// templates, so a step stays readable down to the deepest split. The first match wins.
import { ACTION_VERB, createAlternation, PREPOSITION } from './words';

/** `children` are replacement strings for `String.prototype.replace`. */
export type SplitTemplate = { pattern: RegExp; children: [string, string] };

function createTemplate(source: string, first: string, second: string): SplitTemplate {
  return { pattern: new RegExp(`^(?:${source})$`, 'i'), children: [first, second] };
}

const MOVE_VERB = createAlternation(
  'bring carry drop hang lay move place pop put return slide stand take throw toss wheel',
);
const SURFACE_VERB = createAlternation(`
  brush clean clear declutter dust hoover mop organi[sz]e polish scrub smooth sort
  straighten sweep\\sor\\shoover sweep tidy vacuum wipe`);
const DISH_NOUN = createAlternation(
  'bowl cup dish glass jug mug pan piece\\sof\\scutlery plate pot saucepan tray',
);
const MASS_NOUN = createAlternation(
  'clutter cutlery ironing laundry mail paperwork post recycling rubbish shopping washing',
);

const PARTICLE = '(?: (?:away|back|down|off|out|up))?';
const DETERMINER = '(?:a second|an?|another|my|one more|one|the|your)(?! (?:of|more|second) )';
const VERB = `(?:${ACTION_VERB}|${SURFACE_VERB}|iron)${PARTICLE}`;
const CLEAN = `${SURFACE_VERB}${PARTICLE}`;
const MODIFIERS = `(?:(?!(?:${PREPOSITION}|an?|and|of|one|the) )[\\w-]+ ){0,2}`;
const PLURAL = `${MODIFIERS}\\w+[^su\\W]s`;
/** The rest of a sentence after its direct object. */
const TAIL = `(?: (?:${PREPOSITION}|away|back)\\b.*)?`;
/** Where an object is now. */
const SOURCE = '(?: (?:from|off) .+?| on the (?:left|right)| in the middle)?';

const CHORE_TEMPLATES = [
  createTemplate(
    'make (?:the|my|your) bed\\b.*',
    'Pull the covers straight on the bed',
    'Lay one pillow straight at the top of the bed',
  ),
  createTemplate(
    '(?:pull|smooth|spread|straighten)(?: out| up)? the (blanket|covers|duvet|quilt|sheets?)\\b.*',
    'Straighten the left half of the $1',
    'Straighten the right half of the $1',
  ),
  createTemplate(
    '(?:do (?:the )?)?(?:dishes|washing[ -]up|wash up)',
    'Wash two dishes',
    'Wash the rest of the dishes',
  ),
  createTemplate(
    '(?:empty|unload) (?:the )?dishwasher',
    'Put away two dishes from the dishwasher',
    'Put away the rest of the dishes from the dishwasher',
  ),
  createTemplate(
    '(?:do (?:the |my )?)?(?:laundry|washing)',
    'Carry one armful of laundry to the washing machine',
    'Put the laundry in the machine, then start the wash',
  ),
  createTemplate(
    '(?:take|put) (?:out the (?:bins?|rubbish|trash)|the (?:bins?|rubbish|trash) out)|empty the bin',
    'Tie up the bin bag',
    'Carry the bin bag to the outside bin',
  ),
  createTemplate(
    `(?:wash|scrub)(?: up)? (${DETERMINER} (${MODIFIERS}${DISH_NOUN}))${TAIL}`,
    'Hold $1 under the warm tap',
    'Sponge the $2 with washing-up liquid, then rinse it',
  ),
  createTemplate(
    'hold (.+) under the warm tap',
    'Turn on the warm tap, ready for $1',
    'Run water over $1 for five seconds',
  ),
  createTemplate(
    `(dry|rinse|sponge) (${DETERMINER} ${MODIFIERS}${DISH_NOUN})${TAIL}`,
    '$1 the inside of $2',
    '$1 the outside of $2',
  ),
  createTemplate(
    '(dry|rinse|sponge) (the (?:in|out)side of .+)',
    '$1 $2 for five seconds',
    '$1 the rest of $2',
  ),
  createTemplate(
    '(?:empty|unload|unpack) the rest of (.+)',
    'Take half of what’s left out of $1',
    'Take the last bit out of $1',
  ),
  createTemplate(
    `(empty|unload|unpack) (${DETERMINER} .+)`,
    'Take just a little out of $2',
    '$1 the rest of $2',
  ),
  createTemplate(
    `(?:coil|untangle|wind)(?: up)? (${DETERMINER} (${MODIFIERS}(?:cable|charger|cord|lead|wire)))${TAIL}`,
    'Find one end of $1',
    'Wind the $2 into a loose loop',
  ),
  createTemplate(
    `open (${DETERMINER} (${MODIFIERS}(?:envelope|letter|parcel)))${TAIL}`,
    'Pick up $1',
    'Tear open one edge of the $2, then slide out the contents',
  ),
];

const QUANTITY_TEMPLATES = [
  createTemplate(
    `(${VERB}) (?:all )?(?:(?:the|my|your) )?(${MODIFIERS})cloth(?:es|ing)(${TAIL})`,
    '$1 two pieces of $2clothing$3',
    '$1 the rest of the $2clothes$3',
  ),
  createTemplate(
    `(${VERB}) (?:all )?(?:(?:any|my|the|your) )?(${PLURAL})(${TAIL})`,
    '$1 two $2$3',
    '$1 the rest of the $2$3',
  ),
  createTemplate(
    `(${VERB}) (?:all )?(?:(?:the|my|your) )?(${MASS_NOUN})(${TAIL})`,
    '$1 two pieces of $2$3',
    '$1 the rest of the $2$3',
  ),
  createTemplate(
    `(${VERB}) the rest of the ((?:${PLURAL}|${MASS_NOUN})${TAIL})`,
    '$1 half of the remaining $2',
    '$1 the last of the $2',
  ),
  createTemplate(
    `(${VERB}) half of the remaining (.+)`,
    '$1 a handful of the $2',
    '$1 another handful of the $2',
  ),
  createTemplate(
    `(${VERB}) the last of the (.+)`,
    '$1 some of what’s left of the $2',
    '$1 the very last of the $2',
  ),
];

const SURFACE_TEMPLATES = [
  createTemplate(
    `(${CLEAN}) (the (?:front|back) (?:left|right) corner of .+)`,
    '$1 one small patch in $2',
    '$1 the rest of $2',
  ),
  createTemplate(
    `(${CLEAN}) the (left|right) half of (.+)`,
    '$1 the front $2 corner of $3',
    '$1 the back $2 corner of $3',
  ),
  createTemplate(
    `(${CLEAN}) (${DETERMINER} .+)`,
    '$1 the left half of $2',
    '$1 the right half of $2',
  ),
  createTemplate(
    `(${CLEAN}) (\\w{4,})`,
    '$1 the left half of the $2',
    '$1 the right half of the $2',
  ),
];

const MOVE_TEMPLATES = [
  createTemplate(
    `pick up ${DETERMINER} (.+?)${SOURCE}`,
    'Walk over to the $1',
    'Take hold of the $1',
  ),
  createTemplate(
    'walk over to (.+)',
    'Look at $1 from where you are',
    'Take a few steps, until you can reach $1',
  ),
  createTemplate('take hold of (.+)', 'Rest one hand on $1', 'Lift $1 a little'),
  createTemplate(
    'walk to (.+) with (.+)',
    'Turn towards $1, holding $2',
    'Take the last few steps to $1 with $2',
  ),
  createTemplate(
    `leave (${DETERMINER} .+?) (?:there|(?:in|on|under) .+)`,
    'Hold $1 just above where it’s going',
    'Let go of $1',
  ),
  createTemplate(
    `fold(?: up)? (${DETERMINER} .+?)(?<! once)(?: (?:from|on|in) the .+)?`,
    'Spread $1 out flat',
    'Fold $1 in half once',
  ),
  createTemplate(
    `${MOVE_VERB} (${DETERMINER} (.+?)${SOURCE})(?: back)?(?<! next) to ([^,]+).*`,
    'Pick up $1',
    'Walk to $3 with the $2, then leave it there',
  ),
  createTemplate(
    `${MOVE_VERB} (${DETERMINER} (.+?)${SOURCE})(?: away| back| straight| up)? (?:at|in|into|on|onto) ([^,]+).*`,
    'Pick up $1',
    'Walk to $3 with the $2, then leave it there',
  ),
  createTemplate(
    `put (?=.*\\b(?:away|back)\\b)(?:away )?(${DETERMINER} (.+?)${SOURCE})(?: away| back.*)?`,
    'Pick up $1',
    'Walk to its usual spot with the $2, then leave it there',
  ),
];

/** Precedes the rule for compound steps, which would take the destination for the object. */
export const DELIVERY_TEMPLATE = createTemplate(
  'walk to (.+) with (.+), then leave it (?:\\w+ )?there',
  'Walk to $1 with $2',
  'Leave $2 there',
);

export const ACTION_TEMPLATES = [
  ...CHORE_TEMPLATES,
  ...QUANTITY_TEMPLATES,
  ...SURFACE_TEMPLATES,
  ...MOVE_TEMPLATES,
];

/** For the descendants of a step that matched nothing else. They quote that step. */
export const QUOTED_TEMPLATES = [
  createTemplate(
    'Make a tiny start on (“.*”)',
    'Get into position for $1',
    'Give $1 thirty seconds',
  ),
  createTemplate(
    'Do what’s left of (“.*”)',
    'Do the next small part of $1',
    'Do the last part of $1',
  ),
  createTemplate(
    'Get into position for (“.*”)',
    'Look towards where you need to be for $1',
    'Go to that spot, ready for $1',
  ),
  createTemplate(
    'Give (“.*”) thirty seconds',
    'Put a hand on the first thing you need for $1',
    'Give $1 ten seconds',
  ),
  createTemplate(
    'Do the next small part of (“.*”)',
    'Choose the next small part of $1',
    'Give that part of $1 ten seconds',
  ),
  createTemplate(
    'Do the last part of (“.*”)',
    'Look at what’s left of $1',
    'Finish the last little bit of $1',
  ),
];
