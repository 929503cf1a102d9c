import {readdirSync} from 'node:fs';
import {
  XCODE_PROJECT,
  findMatches,
  readBuildSetting,
  readText,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const infoPlist = readXml('ios/Fourfold/Info.plist');
const privacyManifest = readXml('ios/Fourfold/PrivacyInfo.xcprivacy');
const xcodeProject = readText(XCODE_PROJECT);

describe('Info.plist', () => {
  it('names the scene delegate', () => {
    expect(infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
    );
  });

  it('lists the font that the icon package ships', () => {
    const [fontName] = readdirSync(
      resolveProjectPath(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    );

    expect(infoPlist).toContain(
      `<key>UIAppFonts</key><array><string>${fontName}</string></array>`,
    );
  });

  it('includes the settings in device backups, like the database', () => {
    expect(infoPlist).toContain(
      '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
    );
  });

  it('allows portrait only', () => {
    expect(findMatches(infoPlist, /UIInterfaceOrientation(\w+)/g)).toEqual([
      'Portrait',
    ]);
  });

  it("lets React Native's StatusBar set the status bar's style", () => {
    expect(infoPlist).toContain(
      '<key>UIViewControllerBasedStatusBarAppearance</key><false/>',
    );
  });

  it('has one usage description, because react-native-fs links Photos', () => {
    expect(findMatches(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('the privacy manifest', () => {
  it('declares each required-reason API that the libraries call', () => {
    expect(
      findMatches(privacyManifest, /AccessedAPICategory(\w+)/g).sort(),
    ).toEqual(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']);
  });

  it('declares no collected data', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  it('declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });
});

describe('the Xcode project', () => {
  it('targets the iPhone only', () => {
    expect(readBuildSetting('TARGETED_DEVICE_FAMILY')).toEqual(['1', '1']);
  });

  it('compiles every Swift file', () => {
    const swiftFiles = readdirSync(resolveProjectPath('ios/Fourfold')).filter(
      fileName => fileName.endsWith('.swift'),
    );

    expect(findMatches(xcodeProject, /(\S+) in Sources \*\/,/g).sort()).toEqual(
      swiftFiles.sort(),
    );
  });

  it('copies the assets, strings, launch screen and privacy manifest', () => {
    expect(
      findMatches(xcodeProject, /(\S+) in Resources \*\/,/g).sort(),
    ).toEqual([
      'Images.xcassets',
      'InfoPlist.strings',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  it('defines every object that it references', () => {
    const referencedIds = findMatches(xcodeProject, /\b([0-9A-F]{24})\b/g);
    const definedIds = findMatches(xcodeProject, /^\t\t([0-9A-F]{24}) /gm);

    expect(new Set(referencedIds)).toEqual(new Set(definedIds));
  });
});

it('creates the window from the scene', () => {
  expect(readText('ios/Fourfold/SceneDelegate.swift')).toContain(
    'UIWindow(windowScene: windowScene)',
  );
});
