import { createGrid, FULL_BOX, projectBox, type Box } from './boxes';
import { COCO_CLASSES_BY_LABEL, IMAGENET_CLASSES_BY_LABEL, type Label } from './labels';

/** One model's finding in one crop. */
export type Detection = { label: Label; score: number; box: Box };

type ModelSpecification = {
  fileName: string;
  inputSize: number;
  /** The inputs are small, so each model also runs on overlapping crops to see small objects. */
  crops: Box[];
  decodeOutputs(outputs: number[][], crop: Box): Detection[];
};

const MIN_REPORTED_PROBABILITY = 0.1;

const COCO_GROUPS = Object.entries(COCO_CLASSES_BY_LABEL) as [Label, number[]][];
const IMAGENET_GROUPS = Object.entries(IMAGENET_CLASSES_BY_LABEL) as [Label, number[]][];

function decodeDetectorOutputs(outputs: number[][], crop: Box): Detection[] {
  const [edges = [], classIds = [], scores = [], [detectionCount] = []] = outputs;
  return scores.slice(0, detectionCount).flatMap((score, index) => {
    const [label] = COCO_GROUPS.find(([, ids]) => ids.some((id) => id === classIds[index])) ?? [];
    const [top = 0, left = 0, bottom = 0, right = 0] = edges.slice(index * 4, index * 4 + 4);
    const box = projectBox({ x: left, y: top, width: right - left, height: bottom - top }, crop);
    return label ? [{ label, score, box }] : [];
  });
}

function decodeClassifierOutputs([output = []]: number[][], crop: Box): Detection[] {
  // Index 0 is a background class that precedes ImageNet's.
  const probabilities = output.slice(1);
  return IMAGENET_GROUPS.map(([label, indices]) => {
    const score = indices.reduce((sum, index) => sum + (probabilities[index] ?? 0), 0);
    return { label, score, box: crop };
  }).filter(({ score }) => score >= MIN_REPORTED_PROBABILITY);
}

export const MODELS = {
  detector: {
    fileName: 'mobiledet.tflite',
    inputSize: 320,
    crops: [FULL_BOX, ...createGrid(2, 0.62), ...createGrid(3, 0.42)],
    decodeOutputs: decodeDetectorOutputs,
  },
  classifier: {
    fileName: 'mobilenet_edgetpu_224_1.0_float.tflite',
    inputSize: 224,
    crops: [FULL_BOX, ...createGrid(3, 0.5), ...createGrid(4, 0.34)],
    decodeOutputs: decodeClassifierOutputs,
  },
} satisfies Record<string, ModelSpecification>;

export type ModelName = keyof typeof MODELS;
