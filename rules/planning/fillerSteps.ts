// Steps that bring a short list up to its level's count. They name no object that was not seen.
import { DEFAULT_ZONE, type CandidateStep } from './candidateSteps';
import { getHeadNoun } from './words';

const SURFACE_NOUNS = 'bed counter desk dresser shelf sofa table windowsill worktop'.split(' ');

const ROOM_STEPS = [
  {
    objectName: 'floor',
    minutes: 2,
    text: 'Put away anything lying on the floor, three things at most',
  },
  {
    objectName: 'rubbish',
    minutes: 2,
    text: 'Drop any rubbish you can reach in the bin, five pieces at most',
  },
  {
    objectName: 'thing',
    minutes: 2,
    text: 'Carry one thing that belongs in another room back there',
  },
  {
    objectName: 'floor',
    minutes: 4,
    text: 'Sweep or hoover one patch of floor, about two strides wide',
  },
  {
    objectName: 'thing',
    minutes: 2,
    text: 'Put the biggest thing that’s still out back where it lives',
  },
  {
    objectName: 'bits',
    minutes: 3,
    text: 'Gather any small loose bits into one spot, ten at most',
  },
  { objectName: 'surface', minutes: 2, text: 'Wipe one clear surface near you with a damp cloth' },
  { objectName: 'things', minutes: 3, text: 'Put away up to three more things on your left' },
  { objectName: 'things', minutes: 3, text: 'Put away up to three more things on your right' },
  { objectName: 'ledge', minutes: 2, text: 'Dust one ledge or edge that you can reach easily' },
  { objectName: 'thing', minutes: 1, text: 'Straighten the first thing you see as you walk in' },
  { objectName: 'handle', minutes: 1, text: 'Wipe the handle that you touch most in this room' },
];

function listSurfaceSteps(zone: string): CandidateStep[] {
  const surface = zone.toLowerCase();
  const text = `Put away anything else that doesn’t live on the ${surface}, three things at most`;
  return SURFACE_NOUNS.includes(getHeadNoun(zone))
    ? [{ text, zone, minutes: 3, objectName: surface }]
    : [];
}

/** Steps for the surfaces among `zones` come first, because they are closer to the photo. */
export function listFillerSteps(zones: string[]): CandidateStep[] {
  return [
    ...zones.filter((zone) => !/\bthe\b/i.test(zone)).flatMap(listSurfaceSteps),
    ...ROOM_STEPS.map((step) => ({ ...step, zone: DEFAULT_ZONE })),
  ];
}
