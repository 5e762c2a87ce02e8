import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const ROOM_PATHS = {
  messy: 'dev/samples/messy-room.jpg',
  tidy: 'dev/samples/tidy-room.jpg',
};

/** Chromium plays a JPEG with this extension as its camera. */
export const CAMERA_FEED_PATHS = {
  room: resolve('.data/room.mjpeg'),
  grid: resolve('.data/grid.mjpeg'),
};

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

export function createLaunchOptions(cameraFeedPath = CAMERA_FEED_PATHS.room) {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeedPath}`,
    ],
  };
}
