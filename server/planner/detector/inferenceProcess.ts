// The entry point of a child process that runs one model on one photo.
import { join } from 'node:path';

import sharp from 'sharp';

import { getPixelRegion } from './boxes';
import { loadModel } from './liteRt';
import { MODELS, type Detection, type ModelName } from './models';

export type InferenceTask = { modelName: ModelName; modelDirectory: string; photo: Uint8Array };

async function runTask({ modelName, modelDirectory, photo }: InferenceTask): Promise<Detection[]> {
  const { fileName, inputSize, crops, decodeOutputs } = MODELS[modelName];
  const runModel = await loadModel(join(modelDirectory, fileName));
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });

  const detections: Detection[] = [];
  for (const crop of crops) {
    const pixels = await sharp(data, { raw: info })
      .extract(getPixelRegion(crop, info))
      .resize(inputSize, inputSize, { fit: 'fill' })
      .toBuffer();
    detections.push(...decodeOutputs(runModel(pixels, inputSize), crop));
  }
  return detections;
}

sharp.concurrency(1);
process.once('message', async (task: InferenceTask) => {
  process.send?.(await runTask(task));
});
