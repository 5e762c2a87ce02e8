import pluralize from 'pluralize';

import type { CandidateStep } from '@/rules/planning/candidateSteps';
import { listClearingSteps } from '@/rules/planning/fillerSteps';
import { capitalizeText, formatCount } from '@/rules/planning/words';
import { DEFAULT_ZONE } from '@/rules/wording';

import { getCenter } from './boxes';
import { FIXTURE_STEPS, type FixtureName } from './catalog';
import { findColorName } from './colors';
import { hasExactBox } from './labels';
import type { ClutterObject, SceneReading } from './readScene';

/** Objects with one label on one surface. `phrase` is like "the red cup" or "three bottles". */
type ObjectGroup = ClutterObject & { count: number; phrase: string; position: string };

const MAX_OBJECTS_PER_STEP = 5;
const HEAT_WARNING = ', once cool';

function describePosition(objects: ClutterObject[]): string {
  const [position, ...otherPositions] = new Set(
    objects.map(({ box }) => {
      const { x } = getCenter(box);
      if (x < 1 / 3) return 'on the left';
      return x > 2 / 3 ? 'on the right' : 'in the middle';
    }),
  );
  return position && otherPositions.length === 0 ? position : '';
}

function isCountable({ label, entry }: ClutterObject): boolean {
  return hasExactBox(label) && !entry.isMassNoun;
}

async function describeObjects(photo: Buffer, object: ClutterObject, count: number) {
  const { noun } = object.entry;
  if (count > 1) return `${formatCount(count)} ${pluralize(noun)}`;
  const colorName = isCountable(object) && (await findColorName(photo, object.box));
  return colorName ? `the ${colorName} ${noun}` : `the ${noun}`;
}

async function groupObjects(photo: Buffer, clutter: ClutterObject[]): Promise<ObjectGroup[]> {
  const groups: ObjectGroup[] = [];
  for (const object of clutter) {
    const isSameGroup = ({ label, surface }: ClutterObject) =>
      label === object.label && (surface === object.surface || !isCountable(object));
    if (groups.some(isSameGroup)) continue;

    const maxCount = isCountable(object) ? MAX_OBJECTS_PER_STEP : 1;
    const members = clutter.filter(isSameGroup).slice(0, maxCount);
    const phrase = await describeObjects(photo, object, members.length);
    groups.push({ ...object, count: members.length, phrase, position: describePosition(members) });
  }
  return groups;
}

function writeWashStep({ entry, phrase, count }: ObjectGroup): CandidateStep {
  const text = `Wash ${phrase} in the sink`;
  return { text, zone: 'Sink', minutes: 1 + count, objectName: entry.noun };
}

function writeDryStep({ entry, phrase, count }: ObjectGroup): CandidateStep {
  const text = `Dry ${phrase} and put ${count > 1 ? 'them' : 'it'} away`;
  return { text, zone: 'Sink', minutes: count, objectName: entry.noun };
}

function writeFirstStep(group: ObjectGroup): CandidateStep {
  const { label, entry, surface, phrase, position, count } = group;
  if (entry.isDish && surface === 'sink') return writeWashStep(group);
  const action = entry.template
    .replace('{object}', phrase)
    .replace('{from}', surface ? `from the ${surface}` : position)
    .replace('{on}', surface ? `on the ${surface}` : position);
  return {
    text: surface === 'oven' || label === 'pan' ? action + HEAT_WARNING : action,
    zone: surface ? capitalizeText(surface) : DEFAULT_ZONE,
    minutes: 1 + Math.floor(count / 2),
    objectName: entry.noun,
  };
}

function writeFixtureSteps(fixtureNames: FixtureName[]): CandidateStep[] {
  const defaultZone = fixtureNames.includes('desk') ? 'Desk' : DEFAULT_ZONE;
  return FIXTURE_STEPS.filter(({ name }) => fixtureNames.includes(name)).map(
    ({ name, zone = defaultZone, minutes, text }) => ({
      text,
      zone,
      minutes,
      objectName: zone === 'Floor' ? 'floor' : name,
    }),
  );
}

/** The most worthwhile steps come first. `buildPlan` removes the duplicates. */
export async function writeSteps(photo: Buffer, reading: SceneReading): Promise<CandidateStep[]> {
  const groups = await groupObjects(photo, reading.clutter);
  const dishGroups = groups.filter(({ entry }) => entry.isDish);
  const firstSteps = groups.map(writeFirstStep);
  const fixtureSteps = writeFixtureSteps(reading.fixtureNames);
  // A surface with one recognised object on it usually holds others that the models do not know.
  const clearingSteps = firstSteps.flatMap(({ zone }) => listClearingSteps(zone));
  return [
    ...firstSteps,
    // One early step about the wider room keeps a short list from covering only one object.
    ...[...clearingSteps, ...fixtureSteps].slice(0, 1),
    ...dishGroups.map(writeWashStep),
    ...dishGroups.map(writeDryStep),
    ...fixtureSteps,
  ];
}
