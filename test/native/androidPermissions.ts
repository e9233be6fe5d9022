import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { CHECKOUT, runExpo } from './projectCopy';

export type Attributes = Record<string, string | undefined>;
/** By short name, such as `INTERNET`. */
export type Permissions = Map<string, Attributes>;

async function readPermissions(file: string): Promise<[string, Attributes][]> {
  const { manifest } = (await XML.readXMLAsync({ path: file })) as {
    manifest: Record<string, { $: Attributes }[] | undefined>;
  };
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((element) => manifest[element] ?? [])
    .map(({ $ }) => [String($['android:name']).replace('android.permission.', ''), $]);
}

function linkedLibraries(): string[] {
  const ask = (command: string) =>
    JSON.parse(runExpo('autolinking', CHECKOUT, [command, '--platform', 'android', '--json']));
  const expoModules: { projects: { sourceDir: string }[] }[] = ask('resolve').modules;
  const others: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    ask('react-native-config').dependencies,
  );
  return [
    path.join(CHECKOUT, 'node_modules/react-native/ReactAndroid'),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...others.map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/**
 * A model of Gradle's manifest merger: the libraries, then the app, then the build type, each
 * overriding the one before. Libraries that Gradle fetches from Maven are not seen.
 */
export async function mergedPermissions(
  appFolder: string,
  buildType: 'debug' | 'release',
): Promise<Permissions> {
  const manifests = [...linkedLibraries(), appFolder]
    .flatMap((folder) =>
      ['main', buildType].map((set) => path.join(folder, 'src', set, 'AndroidManifest.xml')),
    )
    .filter((file) => existsSync(file));
  const merged = new Map((await Promise.all(manifests.map(readPermissions))).flat());
  return new Map([...merged].filter(([, attributes]) => attributes['tools:node'] !== 'remove'));
}
