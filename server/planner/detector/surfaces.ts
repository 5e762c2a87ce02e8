import { getContainment, type Box } from './boxes';
import type { Label } from './labels';
import type { Detection } from './models';

export type Surface = 'bed' | 'counter' | 'desk' | 'oven' | 'sink' | 'sofa' | 'table';

const DETECTED_SURFACES = ['sink', 'bed', 'sofa', 'table', 'oven'] as const;
const MIN_SURFACE_CONTAINMENT = 0.8;

const COMPUTER_LABELS: Label[] = ['keyboard', 'laptop', 'mouse', 'screen'];
const KITCHEN_LABELS: Label[] = ['fridge', 'microwave', 'oven'];
/** The largest vertical distance between the bases of two objects on one surface. */
const MAX_BASE_OFFSET = 0.2;

export function hasLabel(objects: Detection[], ...labels: Label[]): boolean {
  return objects.some(({ label }) => labels.includes(label));
}

export function hasDesk(fixtures: Detection[]): boolean {
  if (hasLabel(fixtures, 'desk')) return hasLabel(fixtures, ...COMPUTER_LABELS);
  return hasLabel(fixtures, 'mouse') && hasLabel(fixtures, 'keyboard', 'laptop');
}

export function hasCounter(fixtures: Detection[]): boolean {
  return hasLabel(fixtures, 'sink') && hasLabel(fixtures, ...KITCHEN_LABELS);
}

function isLevelWithAny(box: Box, fixtures: Detection[], labels: Label[]): boolean {
  const base = box.y + box.height;
  return fixtures.some(
    ({ label, box: { y, height } }) =>
      labels.includes(label) && base >= y - MAX_BASE_OFFSET && base <= y + height + MAX_BASE_OFFSET,
  );
}

/** Neither model outlines a desk or a counter, so those are inferred from what stands on them. */
export function findSurface({ box }: Detection, fixtures: Detection[]): Surface | null {
  if (hasDesk(fixtures) && isLevelWithAny(box, fixtures, COMPUTER_LABELS)) return 'desk';

  const lowerHalf = { ...box, y: box.y + box.height / 2, height: box.height / 2 };
  const supports = fixtures.filter(
    (fixture) => getContainment(lowerHalf, fixture.box) >= MIN_SURFACE_CONTAINMENT,
  );
  const isOnCounter = hasCounter(fixtures) && isLevelWithAny(box, fixtures, ['sink']);
  return (
    DETECTED_SURFACES.find((label) => hasLabel(supports, label)) ?? (isOnCounter ? 'counter' : null)
  );
}
