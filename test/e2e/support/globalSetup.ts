import { CAMERA_FEED_PATHS } from './browser';
import { createColorGrid } from './images';
import { startWebServer } from './webServer';

export default async function setUpTests() {
  const server = await startWebServer();
  await createColorGrid(960, 1280).jpeg().toFile(CAMERA_FEED_PATHS.grid);
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_URL = server.databaseUrl;
  process.env.E2E_PHOTO_DIRECTORY = server.photoDirectory;
  return server.stopServer;
}
