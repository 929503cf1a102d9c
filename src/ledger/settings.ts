import {z} from 'zod';
import {allowAbsent, INVALID_VALUE, timestampSchema} from './fieldSchemas';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const timeOfDaySchema = z
  .string(INVALID_VALUE)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, INVALID_VALUE);

export const settingsSchema = z.object(
  {
    onboarded: z.boolean(INVALID_VALUE),
    currency: z.string(INVALID_VALUE).regex(/^[A-Z]{3}$/, INVALID_VALUE),
    reminderEnabled: z.boolean(INVALID_VALUE),
    reminderTime: timeOfDaySchema,
    weeklyEnabled: z.boolean(INVALID_VALUE),
    /** ISO weekday number: 1 is Monday, 7 is Sunday. */
    weeklyDay: z.literal([1, 2, 3, 4, 5, 6, 7], INVALID_VALUE),
    weeklyTime: timeOfDaySchema,
    weekStart: z.literal([1, 7], INVALID_VALUE),
    theme: z.enum(THEME_PREFERENCES, INVALID_VALUE),
    lastBackupAt: allowAbsent(timestampSchema),
    backupPromptDismissedAt: allowAbsent(timestampSchema),
  },
  INVALID_VALUE,
);

export type Settings = z.output<typeof settingsSchema>;

/** The most populous regions whose week starts on Sunday, after CLDR. */
const SUNDAY_FIRST_REGIONS =
  'BD BR CA CO DO GT HK HN ID IL IN JP KE KR MX NI PA PE PH PK PR PT PY SA SG SV TH TW US VE ZA'.split(
    ' ',
  );

export function createInitialSettings(device: {
  currency: string;
  regionCode: string;
}): Settings {
  const weekStart = SUNDAY_FIRST_REGIONS.includes(device.regionCode) ? 7 : 1;
  return {
    onboarded: false,
    currency: device.currency,
    reminderEnabled: false,
    reminderTime: '20:00',
    weeklyEnabled: false,
    weeklyDay: weekStart,
    weeklyTime: '09:00',
    weekStart,
    theme: 'system',
    lastBackupAt: null,
    backupPromptDismissedAt: null,
  };
}
