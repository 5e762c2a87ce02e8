import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

export const PLAN_REPLY = {
  objects: ['blue mug', 'socks', 'cable'],
  scene: 'mess',
  steps: [
    { do: 'Carry the blue mug to the sink', at: 'Desk', min: 1 },
    { do: 'Coil the cable on the desk', at: 'Desk', min: 2 },
    { do: 'Drop two socks in the laundry basket', at: 'Floor', min: 1 },
  ],
};

export const PLAN_TEXTS = PLAN_REPLY.steps.map((step) => step.do);

export function createSolidPhoto(background = 'grey') {
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function createTemporaryDirectory(context) {
  const directory = await mkdtemp(join(tmpdir(), 'smidge-planner-'));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

export function listTexts(steps) {
  return steps.map((step) => step.text);
}
