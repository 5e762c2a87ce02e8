import type { Scene } from '@/types/plan';

import { getArea, getContainment } from './boxes';
import { CLUTTER_CATALOG, type ClutterEntry, type FixtureName } from './catalog';
import { hasExactBox, type Label } from './labels';
import { isConfident, mergeDetections } from './mergeDetections';
import type { Detection } from './models';
import { findSurface, hasCounter, hasDesk, hasLabel, type Surface } from './surfaces';

export type ClutterObject = Detection & { entry: ClutterEntry; surface: Surface | null };
export type SceneReading = { scene: Scene; clutter: ClutterObject[]; fixtureNames: FixtureName[] };

const MIN_CLUTTER_SCORE = 0.5;
/** From this score something is probably there. It counts towards a mess, but is not named. */
const MIN_UNIDENTIFIED_SCORE = 0.25;
const UNIDENTIFIED_WEIGHT = 0.25;

/** Nothing is kept on these, so an object there needs a lower score and has double weight. */
const CLEAR_SURFACES: (Surface | null)[] = ['bed', 'sink', 'sofa'];
const CLEAR_SURFACE_SCORE_BONUS = 0.1;

/** An object whose base is above this line is on a high shelf or a wall. */
const HIGH_SHELF_Y = 0.25;
/** A smaller object is in the background, and cannot make the photo a mess. */
const MIN_FOREGROUND_AREA = 0.003;

const SUBJECT_LABELS: Label[] = ['animal', 'outdoors', 'person'];
const MIN_CLOSE_UP_AREA = 0.35;

function isShelvedBook({ box }: Detection, fixtures: Detection[]): boolean {
  const isUpright = box.height > 1.5 * box.width;
  const bookcases = fixtures.filter(({ label }) => label === 'bookcase');
  return isUpright || bookcases.some((bookcase) => getContainment(box, bookcase.box) > 0.5);
}

/** A bottle there is soap. */
function isBehindSink({ box, surface }: ClutterObject, fixtures: Detection[]): boolean {
  return (
    surface !== 'sink' &&
    fixtures.some(({ label, box: sinkBox }) => {
      const backEdge = { ...sinkBox, y: sinkBox.y - sinkBox.height / 2 };
      return label === 'sink' && getContainment(box, backEdge) > 0.8;
    })
  );
}

function isOutOfPlace(object: ClutterObject, fixtures: Detection[]): boolean {
  const { label, box, surface } = object;
  if (box.y + box.height < HIGH_SHELF_Y) return false;
  switch (label) {
    case 'book':
      return !isShelvedBook(object, fixtures);
    case 'bottle':
      return !isBehindSink(object, fixtures);
    case 'blanket':
      return !hasLabel(fixtures, 'bed');
    case 'keyboard':
      return surface !== 'table' && !hasLabel(fixtures, 'desk', 'laptop', 'mouse', 'screen');
    case 'laptop':
      return CLEAR_SURFACES.includes(surface);
    case 'banana':
    case 'fruit':
      return surface !== 'counter' && surface !== 'table';
    default:
      return true;
  }
}

function isIdentified({ label, score, entry, surface }: ClutterObject): boolean {
  const bonus = CLEAR_SURFACES.includes(surface) ? CLEAR_SURFACE_SCORE_BONUS : 0;
  return !hasExactBox(label) || score + bonus >= (entry.minScore ?? MIN_CLUTTER_SCORE);
}

function getWeight(object: ClutterObject): number {
  const { box, entry, surface } = object;
  if (getArea(box) < MIN_FOREGROUND_AREA) return 0;
  if (!isIdentified(object)) return UNIDENTIFIED_WEIGHT;
  return CLEAR_SURFACES.includes(surface) ? entry.weight * 2 : entry.weight;
}

function listClutter(objects: Detection[], fixtures: Detection[]): ClutterObject[] {
  return objects
    .flatMap((object) => {
      const entry = CLUTTER_CATALOG[object.label];
      return entry ? [{ ...object, entry, surface: findSurface(object, fixtures) }] : [];
    })
    .filter((object) => object.score >= MIN_UNIDENTIFIED_SCORE && isOutOfPlace(object, fixtures))
    .sort((left, right) => getWeight(right) - getWeight(left));
}

function classifyScene(clutter: ClutterObject[], fixtures: Detection[]): Scene {
  const subjects = fixtures.filter(({ label }) => SUBJECT_LABELS.includes(label));
  if (subjects.some(({ box }) => getArea(box) >= MIN_CLOSE_UP_AREA)) return 'not_a_room';
  if (clutter.reduce((sum, object) => sum + getWeight(object), 0) >= 1) return 'mess';
  return subjects.length > 0 && subjects.length === fixtures.length ? 'not_a_room' : 'tidy';
}

function listFixtureNames(fixtures: Detection[]): FixtureName[] {
  // The detector calls a desk a table, and the classifier calls many tables desks.
  const excludedLabel = hasDesk(fixtures) ? 'table' : 'desk';
  const labels = fixtures.map(({ label }) => label).filter((label) => label !== excludedLabel);
  return hasCounter(fixtures) ? [...labels, 'counter'] : labels;
}

export function readScene(detections: Detection[]): SceneReading {
  const objects = mergeDetections(detections);
  const fixtures = objects.filter(isConfident);
  const clutter = listClutter(objects, fixtures);
  return {
    scene: classifyScene(clutter, fixtures),
    clutter: clutter.filter(isIdentified),
    fixtureNames: listFixtureNames(fixtures),
  };
}
