import type {FileAccess} from './fileAccess';
import type {Notifier} from './notifier';
import type {Repository} from './repository';

/** Holds the settings as one JSON value. */
export interface SettingsStore {
  read(): Promise<string | null>;
  write(settingsJson: string): Promise<void>;
}

export interface DeviceLocale {
  /** The device's first locale, such as "de-DE". */
  languageTag: string;
  /** The device's languages in order of preference, such as ["de", "es"]. */
  languageCodes: string[];
  regionCode: string;
  currency: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}

export interface Clock {
  now(): Date;
}

export interface ServiceDependencies {
  repository: Repository;
  settingsStore: SettingsStore;
  notifier: Notifier;
  fileAccess: FileAccess;
  clock: Clock;
  createId(): string;
  locale: DeviceLocale;
}

/** What the ledger's own operations need. */
export type LedgerDependencies = Pick<
  ServiceDependencies,
  'repository' | 'clock' | 'createId'
>;
