import { getContainment } from './boxes';
import { hasExactBox, type Label } from './labels';
import type { Detection } from './models';

/** A real object appears in several crops, and a false one seldom does. */
const VOTE_COUNT = 3;
const MIN_OVERLAP = 0.5;
const MIN_SUPPRESSION_OVERLAP = 0.6;
const MIN_DETECTOR_SCORE = 0.55;
const MIN_CLASSIFIER_SCORE = 0.33;

/** A label on the left, found inside one on the right, is a part or a misreading of it. */
const CONTAINERS_BY_LABEL: Partial<Record<Label, Label[]>> = {
  bowl: ['bucket', 'pan', 'toilet'],
  cup: ['bucket'],
  keyboard: ['laptop'],
  screen: ['laptop'],
};

/** A crop of one of these is often misread as another. */
const FURNITURE_LABELS: Label[] = ['bed', 'chair', 'sofa', 'table'];

/** Applies to merged scores. */
export function isConfident({ label, score }: Detection): boolean {
  return score >= (hasExactBox(label) ? MIN_DETECTOR_SCORE : MIN_CLASSIFIER_SCORE);
}

function getOverlaps(left: Detection, right: Detection): [number, number] {
  return [getContainment(left.box, right.box), getContainment(right.box, left.box)];
}

function clusterDetections(detections: Detection[]): Detection[] {
  const clusters: { best: Detection; scores: number[] }[] = [];
  for (const detection of detections.toSorted((left, right) => right.score - left.score)) {
    const cluster = clusters.find(
      ({ best }) =>
        best.label === detection.label && Math.max(...getOverlaps(best, detection)) >= MIN_OVERLAP,
    );
    if (cluster) cluster.scores.push(detection.score);
    else clusters.push({ best: detection, scores: [detection.score] });
  }
  return clusters.map(({ best, scores }) => {
    const scoreSum = scores.slice(0, VOTE_COUNT).reduce((sum, score) => sum + score);
    return { ...best, score: scoreSum / VOTE_COUNT };
  });
}

function isOutscored(object: Detection, otherObject: Detection): boolean {
  const labels = [object.label, otherObject.label];
  if (otherObject.score <= object.score || !labels.every(hasExactBox)) return false;
  const overlap = labels.every((label) => FURNITURE_LABELS.includes(label))
    ? getContainment(object.box, otherObject.box)
    : Math.min(...getOverlaps(object, otherObject));
  return overlap >= MIN_SUPPRESSION_OVERLAP;
}

function isPartOf(object: Detection, container: Detection): boolean {
  const containerLabels = CONTAINERS_BY_LABEL[object.label] ?? [];
  return (
    containerLabels.includes(container.label) &&
    isConfident(container) &&
    getContainment(object.box, container.box) >= MIN_SUPPRESSION_OVERLAP
  );
}

/** One detection per object, best first, scored by the mean of its best `VOTE_COUNT` crops. */
export function mergeDetections(detections: Detection[]): Detection[] {
  return clusterDetections(detections)
    .filter((object) => hasExactBox(object.label) || isConfident(object))
    .filter(
      (object, _, objects) => !objects.some((otherObject) => isOutscored(object, otherObject)),
    )
    .filter((object, _, objects) => !objects.some((container) => isPartOf(object, container)))
    .sort((left, right) => right.score - left.score);
}
