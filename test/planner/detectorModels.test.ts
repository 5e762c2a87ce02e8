import { test } from 'node:test';

import { expect } from 'expect';

import { getPixelRegion } from '@/server/planner/detector/boxes';
import { MODELS } from '@/server/planner/detector/models';

const CROP = { x: 0.5, y: 0, width: 0.5, height: 0.5 };
const COCO_CUP = 46;
const IMAGENET_SANDAL = 774;
const IMAGENET_RUNNING_SHOE = 770;

test('a detector box is converted from its crop to the photo', () => {
  const outputs = [[0.5, 0, 1, 0.25], [COCO_CUP], [0.9], [1]];
  expect(MODELS.detector.decodeOutputs(outputs, CROP)).toEqual([
    { label: 'cup', score: 0.9, box: { x: 0.5, y: 0.25, width: 0.125, height: 0.25 } },
  ]);
});

test('detector outputs beyond the detection count are ignored', () => {
  expect(MODELS.detector.decodeOutputs([[0, 0, 1, 1], [COCO_CUP], [0.9], [0]], CROP)).toEqual([]);
});

test('classifier probabilities add up within a label', () => {
  const output = new Array(1001).fill(0);
  output[1 + IMAGENET_SANDAL] = 0.25;
  output[1 + IMAGENET_RUNNING_SHOE] = 0.5;
  expect(MODELS.classifier.decodeOutputs([output], CROP)).toEqual([
    { label: 'shoes', score: 0.75, box: CROP },
  ]);
});

test('a box that overflows the photo is clipped to it', () => {
  const region = getPixelRegion(
    { x: 0.9, y: 1, width: 0.5, height: 0.5 },
    { width: 100, height: 50 },
  );
  expect(region).toEqual({ left: 90, top: 49, width: 10, height: 1 });
});
