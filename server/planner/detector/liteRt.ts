import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runInThisContext } from 'node:vm';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** Maps a square RGB image to the values of each output tensor. */
type RunModel = (pixels: Uint8Array, size: number) => number[][];

/**
 * LiteRT.js loads its WebAssembly through Web Worker globals, and the loaded script then reads
 * CommonJS globals. Only the inference process calls this, so the server's globals are unchanged.
 */
async function loadRuntime(): Promise<void> {
  const require = createRequire(import.meta.url);
  const wasmDirectory = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');
  const importScripts = (path: string) => runInThisContext(readFileSync(path, 'utf8'), path);
  Object.assign(globalThis, { self: globalThis, importScripts, require, __dirname: wasmDirectory });
  await loadLiteRt(wasmDirectory);
}

export async function loadModel(modelPath: string): Promise<RunModel> {
  await loadRuntime();
  const model = await loadAndCompile(readFileSync(modelPath), { accelerator: 'wasm' });

  return (pixels, size) => {
    // Both models expect channel values from -1 to 1.
    const values = new Float32Array(pixels).map((value) => value / 127.5 - 1);
    const input = new Tensor(values, [1, size, size, 3]);
    const outputs = model.run(input);
    const outputValues = outputs.map((output) => [...output.toTypedArray()]);
    for (const tensor of [input, ...outputs]) tensor.delete();
    return outputValues;
  };
}
