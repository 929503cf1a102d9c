import {readdirSync} from 'node:fs';
import {displayName, name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {
  ANDROID_RESOURCES,
  findMatches,
  readBuildSetting,
  readText,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const infoPlist = readXml('ios/Fourfold/Info.plist');
const appBuildScript = readText('android/app/build.gradle');
const languages = readdirSync(resolveProjectPath('src/i18n/locales'), {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

describe('Android', () => {
  it('has the application id app.fourfold', () => {
    expect(appBuildScript).toContain('applicationId = "app.fourfold"');
  });

  it('has a version from which Gradle can derive an increasing versionCode', () => {
    expect(version).toMatch(/^\d+\.\d{1,2}\.\d{1,2}$/);
  });

  it('has the display name in app.json', () => {
    expect(readXml(`${ANDROID_RESOURCES}/values/strings.xml`)).toContain(
      `name="app_name" translatable="false">${displayName}<`,
    );
  });

  it('starts the component that index.js registers', () => {
    expect(
      readText('android/app/src/main/java/app/fourfold/MainActivity.kt'),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  it('declares every language of the app', () => {
    const localeConfig = readXml(`${ANDROID_RESOURCES}/xml/locale_config.xml`);

    expect(findMatches(localeConfig, /android:name="(.*?)"/g)).toEqual(
      languages,
    );
  });
});

describe('iOS', () => {
  it('has the bundle id app.fourfold', () => {
    expect(readBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'app.fourfold',
      'app.fourfold',
    ]);
  });

  it('has the version in package.json', () => {
    expect(readBuildSetting('MARKETING_VERSION')).toEqual([version, version]);
  });

  it('has the display name in app.json', () => {
    expect(infoPlist).toContain(
      `<key>CFBundleDisplayName</key><string>${displayName}</string>`,
    );
  });

  it('starts the component that index.js registers', () => {
    expect(readText('ios/Fourfold/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('declares every language of the app', () => {
    const items = languages.map(language => `<string>${language}</string>`);

    expect(infoPlist).toContain(
      `<key>CFBundleLocalizations</key><array>${items.join('')}</array>`,
    );
  });

  it.each(languages)('has the Photos usage description in %s', language => {
    expect(
      readText(`ios/Fourfold/${language}.lproj/InfoPlist.strings`),
    ).toMatch(/^"NSPhotoLibraryUsageDescription" = ".+";$/m);
  });
});
