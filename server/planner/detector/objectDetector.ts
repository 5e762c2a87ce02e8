import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

import { PlannerError } from '@/server/planner/planner';

import type { InferenceTask } from './inferenceProcess';
import { MODELS, type Detection, type ModelName } from './models';

export type DetectObjects = (photo: Buffer, signal: AbortSignal) => Promise<Detection[]>;

const MODEL_NAMES = Object.keys(MODELS) as ModelName[];
const STARTUP_TIMEOUT_MS = 60_000;

// A .ts file beside this one in the source, and a .mjs file beside the bundle in a build.
const PROCESS_PATH = fileURLToPath(
  new URL(`inferenceProcess${extname(import.meta.url)}`, import.meta.url).href,
);

/** Inference is synchronous. A process keeps it off the event loop, and `signal` can kill it. */
function runInference(task: InferenceTask, signal: AbortSignal): Promise<Detection[]> {
  return new Promise((resolve, reject) => {
    const child = fork(PROCESS_PATH, { serialization: 'advanced', silent: true, signal });
    let errorOutput = '';
    child.stderr?.on('data', (chunk) => (errorOutput += chunk));
    child.on('message', (detections: Detection[]) => resolve(detections));
    child.on('error', (cause) => {
      const outcome = signal.aborted ? 'was aborted' : 'failed';
      reject(new PlannerError(`The ${task.modelName} process ${outcome}.`, { cause }));
    });
    child.on('close', (exitCode) => {
      const [reason = ''] = /^\w*Error\b.*/m.exec(errorOutput) ?? [];
      reject(
        new PlannerError(`The ${task.modelName} process exited with code ${exitCode}. ${reason}`),
      );
    });
    child.send(task);
  });
}

function assertModelFilesExist(modelDirectory: string): void {
  for (const { fileName } of Object.values(MODELS)) {
    if (!existsSync(join(modelDirectory, fileName))) {
      throw new Error(`PLANNER_DETECTOR_DIRECTORY has no ${fileName}. See docs/planner.md.`);
    }
  }
}

/** Runs both models once, so that a corrupt file stops the server at startup. */
export async function createObjectDetector(modelDirectory: string): Promise<DetectObjects> {
  assertModelFilesExist(modelDirectory);
  const semaphore = new Semaphore(Math.ceil(availableParallelism() / MODEL_NAMES.length));

  const detectObjects: DetectObjects = (photo, signal) =>
    semaphore.runExclusive(async () => {
      if (signal.aborted) throw new PlannerError('The request was aborted in the detector queue.');
      const detections = await Promise.all(
        MODEL_NAMES.map((modelName) => runInference({ modelName, modelDirectory, photo }, signal)),
      );
      return detections.flat();
    });

  const blankImage = sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
  await detectObjects(await blankImage.jpeg().toBuffer(), AbortSignal.timeout(STARTUP_TIMEOUT_MS));
  return detectObjects;
}
