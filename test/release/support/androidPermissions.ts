import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

// Some libraries select a second manifest, such as AndroidManifestNew.xml, in their Gradle script.
function listManifestPaths(sourceDirectory) {
  const mainDirectory = join(sourceDirectory, 'src/main');
  if (!existsSync(mainDirectory)) return [];
  return readdirSync(mainDirectory)
    .filter((fileName) => fileName.startsWith('AndroidManifest'))
    .map((fileName) => join(mainDirectory, fileName));
}

async function readPermissionEntries(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isRemoved: attributes['tools:node'] === 'remove',
    }));
}

/** Merges the permissions of the app and its autolinked libraries. Maven dependencies are not read. */
export async function listAndroidPermissions(project) {
  const expoModules = await project.listExpoModules('android');
  const reactNativeModules = await project.listReactNativeModules('android');
  const manifestPaths = [
    join(project.directory, 'android/app'),
    ...expoModules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...reactNativeModules.map(({ platforms }) => platforms.android.sourceDir),
  ].flatMap(listManifestPaths);

  const entries = (await Promise.all(manifestPaths.map(readPermissionEntries))).flat();
  const names = new Set(entries.map(({ name }) => name));
  for (const { name, isRemoved } of entries) {
    if (isRemoved) names.delete(name);
  }
  return [...names].sort();
}
