import {existsSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {
  ANDROID_RESOURCES,
  findMatches,
  readText,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const mainManifest = readXml('android/app/src/main/AndroidManifest.xml');
const debugManifest = readXml('android/app/src/debug/AndroidManifest.xml');
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
const appBuildScript = readText('android/app/build.gradle');

/** From the manifest in notifee's repository: its npm package has only the AAR. */
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function listPermissions(manifest: string): string[] {
  return findMatches(manifest, /"android\.permission\.(\w+)"/g);
}

function listRemovedPermissions(manifest: string): string[] {
  return findMatches(manifest, /\.permission\.(\w+)" tools:node="remove"/g);
}

function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolveProjectPath(filePath)))
    .flatMap(filePath => listPermissions(readXml(filePath)))
    .concat(NOTIFEE_CORE_PERMISSIONS);
}

/** Returns the permissions that remain after the manifest merge, sorted. */
function mergePermissions(buildTypeManifest: string): string[] {
  const appManifests = mainManifest + buildTypeManifest;
  const removed = listRemovedPermissions(appManifests);
  const declared = new Set([
    ...listPermissions(appManifests),
    ...listLibraryPermissions(),
  ]);
  return [...declared].filter(name => !removed.includes(name)).sort();
}

describe('permissions', () => {
  it('leaves a release build only those that reminders need', () => {
    expect(mergePermissions(releaseManifest)).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('keeps INTERNET in a debug build, for Metro', () => {
    expect(mergePermissions(debugManifest)).toContain('INTERNET');
  });

  it("removes the read permission that a library's write permission implies", () => {
    expect(listRemovedPermissions(mainManifest)).toContain(
      'READ_EXTERNAL_STORAGE',
    );
  });
});

describe('system backups', () => {
  it('disables Auto Backup', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  it('excludes the database from cloud backup and from device transfer', () => {
    const [name] = findMatches(mainManifest, /dataExtractionRules="@(.*?)"/g);
    const rules = readXml(`${ANDROID_RESOURCES}/${name}.xml`);

    expect(rules).toMatch(
      /<cloud-backup>.*<exclude domain="database".*<\/cloud-backup>/,
    );
    expect(rules).toMatch(
      /<device-transfer>.*<exclude domain="database".*<\/device-transfer>/,
    );
  });
});

describe('the activity', () => {
  it('stays in portrait', () => {
    expect(mainManifest).toContain('android:screenOrientation="portrait"');
  });

  it('is edge-to-edge, which useBottomInset assumes', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });

  it('opts out of predictive back', () => {
    expect(mainManifest).toContain('enableOnBackInvokedCallback="false"');
  });

  it('is not recreated when the theme changes', () => {
    expect(mainManifest).toMatch(/android:configChanges="[^"]*uiMode/);
  });

  it('sets the fragment factory before fragments are restored', () => {
    expect(
      readText('android/app/src/main/java/app/fourfold/MainActivity.kt'),
    ).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });
});

describe('the Gradle build', () => {
  it('signs a release with the upload key or not at all', () => {
    expect(findMatches(appBuildScript, /signingConfig = (.*)/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.findByName("upload")',
    ]);
  });

  it("has no password in its script but the debug key's", () => {
    expect(findMatches(appBuildScript, /Password = "(.*)"/g)).toEqual([
      'android',
      'android',
    ]);
  });

  it('has no upload key in its committed properties', () => {
    expect(readText('android/gradle.properties')).not.toContain(
      'FOURFOLD_UPLOAD',
    );
  });

  it("names the Maven repository that holds notifee's core library", () => {
    const [repository] = findMatches(
      readText('android/build.gradle'),
      /uri\("\$rootDir\/(.*?)"\)/g,
    );

    expect(
      readXml(`android/${repository}/app/notifee/core/maven-metadata.xml`),
    ).toContain('<groupId>app.notifee</groupId>');
  });
});
