import type {AppDependencies} from '@context/dependencies';
import type {LedgerSnapshot} from '@ledger/entities';
import {createInitialSettings, type Settings} from '@ledger/settings';
import type {DeviceLocale} from '@services/dependencies';
import type {Repository} from '@services/repository';
import {writeSnapshot} from '@services/snapshot';
import {createMemorySettingsStore} from '../../dev/standIns/memorySettingsStore';
import {createFakeFileAccess} from '../fakes/fakeFileAccess';
import {createFakeNotifier} from '../fakes/fakeNotifier';
import {FakeDatePicker, FakePager} from '../fakes/fakeViews';
import {createMemoryRepository} from '../fakes/memoryRepository';
import {buildLedger, NOW} from './builders';
import {EN_GB} from './locales';

export interface TestOptions {
  /** Defaults to the in-memory fake. */
  repository?: Repository;
  /** Leaves both stores empty. Otherwise the app is onboarded in EUR. */
  isFirstLaunch?: boolean;
  ledger?: Partial<LedgerSnapshot>;
  settings?: Partial<Settings>;
  locale?: DeviceLocale;
  now?: string;
}

export async function createTestDependencies({
  repository = createMemoryRepository(),
  isFirstLaunch = false,
  ledger,
  settings,
  locale = EN_GB,
  now = NOW,
}: TestOptions = {}) {
  let idCount = 0;
  let currentTime = now;
  const dependencies = {
    repository,
    settingsStore: createMemorySettingsStore(),
    notifier: createFakeNotifier(),
    fileAccess: createFakeFileAccess(),
    clock: {
      now: () => new Date(currentTime),
      setTime(timestamp: string) {
        currentTime = timestamp;
      },
    },
    createId: () => `id-${++idCount}`,
    locale,
    appVersion: '1.2.3',
    systemSettings: {applyTheme: jest.fn()},
    Pager: FakePager,
    datePicker: {presentation: 'inline', Picker: FakeDatePicker} as const,
  };
  if (!isFirstLaunch) {
    await repository.write(writer =>
      writeSnapshot(writer, buildLedger(ledger)),
    );
    await dependencies.settingsStore.write(
      JSON.stringify({
        ...createInitialSettings(locale),
        onboarded: true,
        currency: 'EUR',
        ...settings,
      }),
    );
  }
  return dependencies satisfies AppDependencies;
}

export type TestDependencies = Awaited<
  ReturnType<typeof createTestDependencies>
>;

export function failNextWrite({repository}: TestDependencies): void {
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('disk full'));
}
