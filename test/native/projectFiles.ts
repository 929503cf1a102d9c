import {readFileSync} from 'node:fs';
import path from 'node:path';

export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const IOS_ASSETS = 'ios/Fourfold/Images.xcassets';
export const XCODE_PROJECT = 'ios/Fourfold.xcodeproj/project.pbxproj';

export function resolveProjectPath(filePath: string): string {
  return path.resolve(__dirname, '../..', filePath);
}

export function readText(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Returns the XML on one line, without comments or whitespace between tags. */
export function readXml(filePath: string): string {
  return readText(filePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ')
    .replace(/> </g, '><');
}

/** Returns the first capture group of each match of a global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** Returns the Debug value and the Release value of an Xcode build setting. */
export function readBuildSetting(name: string): string[] {
  return findMatches(
    readText(XCODE_PROJECT),
    new RegExp(`\\s${name} = "?(.*?)"?;`, 'g'),
  );
}

export function readPngHeader(filePath: string) {
  const bytes = readFileSync(resolveProjectPath(filePath));
  const colorType = bytes.readUInt8(25);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: colorType === 4 || colorType === 6,
  };
}
