import {BRAND_ZONE_COLORS, THEMES} from '@constants/themes';
import {
  ANDROID_RESOURCES,
  IOS_ASSETS,
  findMatches,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

interface ColorSet {
  colors: {color: {components: Record<'red' | 'green' | 'blue', string>}}[];
}

function readAndroidColor(directory: string, name: string) {
  const colors = readXml(`${ANDROID_RESOURCES}/${directory}/colors.xml`);
  return findMatches(colors, new RegExp(`"fourfold_${name}">(.*?)<`, 'g'))[0];
}

/** Returns the light and the dark value of a colour set, as #RRGGBB. */
function readIosColors(name: string): string[] {
  const colorSet: ColorSet = JSON.parse(
    readText(`${IOS_ASSETS}/${name}.colorset/Contents.json`),
  );
  return colorSet.colors.map(({color}) => {
    const {red, green, blue} = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
}

function readDrawable(name: string): string {
  return readXml(`${ANDROID_RESOURCES}/drawable/${name}.xml`);
}

describe.each([
  ['values', THEMES.light],
  ['values-night', THEMES.dark],
])('Android %s', (directory, {colors, fills}) => {
  it.each(['background', 'surface', 'link'] as const)(
    "has the theme's %s colour",
    name => {
      expect(readAndroidColor(directory, name)).toBe(colors[name]);
    },
  );

  it.each(['balance', 'savings', 'crypto', 'investments'] as const)(
    "has the theme's %s fill",
    zone => {
      expect(readAndroidColor(directory, zone)).toBe(fills[zone]);
    },
  );
});

describe('Android drawables', () => {
  it.each(['launch_mark', 'ic_launcher_foreground'])(
    "draws RingMark's four arcs in %s",
    name => {
      const ringMark = readText('src/components/atoms/RingMark.tsx');

      expect(findMatches(readDrawable(name), /pathData="(.*?)"/g)).toEqual(
        findMatches(ringMark, /'(M[\d. ]+A.*?)'/g),
      );
    },
  );

  it("draws the launcher icon in the brand's zone colours", () => {
    const icon = readDrawable('ic_launcher_foreground');

    expect(findMatches(icon, /strokeColor="(.*?)"/g).sort()).toEqual(
      Object.values(BRAND_ZONE_COLORS).sort(),
    );
  });

  it('draws the notification icon in white only', () => {
    const icon = readDrawable('ic_notification');

    expect(new Set(findMatches(icon, /Color="(.*?)"/g))).toEqual(
      new Set(['#FFFFFF']),
    );
  });

  it('keeps the notification icon from resource shrinking', () => {
    expect(readXml(`${ANDROID_RESOURCES}/raw/app_fourfold_keep.xml`)).toContain(
      'tools:keep="@drawable/ic_notification"',
    );
  });
});

describe('iOS assets', () => {
  it("launches on each theme's background", () => {
    expect(readIosColors('LaunchBackground')).toEqual([
      THEMES.light.colors.background,
      THEMES.dark.colors.background,
    ]);
  });

  it("tints native controls with each theme's link colour", () => {
    expect(readIosColors('AccentColor')).toEqual([
      THEMES.light.colors.link,
      THEMES.dark.colors.link,
    ]);
  });

  it.each(['AppIcon.png', 'AppIcon-dark.png', 'AppIcon-tinted.png'])(
    'has %s at 1024 pixels without an alpha channel',
    fileName => {
      expect(
        readPngHeader(`${IOS_ASSETS}/AppIcon.appiconset/${fileName}`),
      ).toEqual({width: 1024, height: 1024, hasAlpha: false});
    },
  );
});
