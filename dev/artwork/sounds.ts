import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const NOTE_INTERVAL_SECONDS = 0.085;
const DECAY_SECONDS = 0.6;
const PEAK_AMPLITUDE = 0.4;
const C5_HERTZ = 523.25;

/** Semitones above C5, all in one pentatonic scale, so overlapping cheers stay consonant. */
const MELODIES = {
  'step-1': [0, 7],
  'step-2': [2, 4, 9],
  'step-3': [4, 12],
  'step-4': [7, 4, 12],
  celebration: [-5, 0, 4, 7, 4, 7, 12, 9, 12, 16],
};

/** A soft mallet tone that slides up into its pitch, like a small voice. */
function getNoteSample(semitones: number, seconds: number): number {
  if (seconds < 0) return 0;
  const slide = 0.004 * (Math.exp(-seconds * 45) - 1);
  const phase = 2 * Math.PI * C5_HERTZ * 2 ** (semitones / 12) * (seconds + slide);
  const envelope = Math.min(seconds / 0.008, 1) * Math.exp(-seconds * 10);
  return envelope * (Math.sin(phase) + 0.25 * Math.exp(-seconds * 18) * Math.sin(2 * phase));
}

function synthesizeMelody(notes: number[]): Int16Array {
  const length = Math.round((notes.length * NOTE_INTERVAL_SECONDS + DECAY_SECONDS) * SAMPLE_RATE);
  const samples = Array.from({ length }, (_, sampleIndex) =>
    notes.reduce(
      (sum, note, noteIndex) =>
        sum + getNoteSample(note, sampleIndex / SAMPLE_RATE - noteIndex * NOTE_INTERVAL_SECONDS),
      0,
    ),
  );
  const gain = (PEAK_AMPLITUDE * 0x7fff) / Math.max(...samples.map(Math.abs));
  return Int16Array.from(samples, (sample) => sample * gain);
}

/** 16-bit mono PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

export async function writeSounds() {
  for (const [name, notes] of Object.entries(MELODIES)) {
    await writeFile(`assets/sounds/${name}.wav`, encodeWav(synthesizeMelody(notes)));
  }
}
