// Steps that bring a short list up to its level's count. They name no object that was not seen.
import type { CandidateStep } from './candidateSteps';
import { getHeadNoun } from './words';

/** A zone of their own sorts the room-wide steps after those from the photo. */
const FILLER_ZONE = 'Anywhere';
const SURFACE_NOUNS = 'bed counter desk dresser shelf sofa table windowsill worktop'.split(' ');

const ROOM_STEPS = [
  {
    objectName: 'things',
    minutes: 2,
    text: 'Put away up to three things from the floor',
  },
  {
    objectName: 'rubbish',
    minutes: 2,
    text: 'Drop up to five pieces of rubbish in the bin, if you see any',
  },
  {
    objectName: 'thing',
    minutes: 2,
    text: 'Take one stray thing to the room it belongs in',
  },
  {
    objectName: 'thing',
    minutes: 2,
    text: 'Put the biggest thing that’s still out back where it lives',
  },
  {
    objectName: 'pile',
    minutes: 3,
    text: 'Put up to ten small loose things in one pile',
  },
  { objectName: 'surface', minutes: 2, text: 'Wipe one clear surface near you with a damp cloth' },
  { objectName: 'things', minutes: 3, text: 'Put away up to three things on the left' },
  { objectName: 'things', minutes: 3, text: 'Put away up to three things on the right' },
  { objectName: 'ledge', minutes: 2, text: 'Dust one ledge or edge that you can reach easily' },
  { objectName: 'thing', minutes: 1, text: 'Straighten the first thing you see as you walk in' },
  { objectName: 'handle', minutes: 1, text: 'Wipe the handle that you touch most in this room' },
  {
    objectName: 'floor',
    minutes: 4,
    text: 'Sweep or hoover the floor within two strides of you',
  },
];

/** One step if `zone` names a surface that things are left on, and none otherwise. */
export function listClearingSteps(zone: string): CandidateStep[] {
  const surface = zone.toLowerCase();
  const text = `Put away up to three stray things from the ${surface}`;
  return SURFACE_NOUNS.includes(getHeadNoun(zone))
    ? [{ text, zone, minutes: 3, objectName: 'things' }]
    : [];
}

/** Steps for the surfaces among `zones` come first, because they are closer to the photo. */
export function listFillerSteps(zones: string[]): CandidateStep[] {
  return [
    ...zones.filter((zone) => !/\bthe\b/i.test(zone)).flatMap(listClearingSteps),
    ...ROOM_STEPS.map((step) => ({ ...step, zone: FILLER_ZONE })),
  ];
}
