import {v4 as createId} from 'uuid';
import {createI18n, getPresetCategoryNames} from '@i18n/createI18n';
import {createPresetCategories} from '@ledger/categories';
import type {Category, LedgerSnapshot} from '@ledger/entities';
import {createInitialSettings} from '@ledger/settings';
import type {DeviceLocale} from '@services/dependencies';
import {writeSnapshot} from '@services/snapshot';
import {createExtremeLedger} from './data/extremeLedger';
import {createLargeLedger} from './data/largeLedger';
import {createSampleLedger} from './data/sampleLedger';
import {createTemporaryStorage, type Storage} from './standIns/browserStorage';

type CreateLedger = (categories: Category[], now: Date) => LedgerSnapshot;

const SCENARIOS: Record<string, CreateLedger> = {
  empty: categories => ({
    categories,
    goals: [],
    assets: [],
    directions: [],
    movements: [],
  }),
  sample: createSampleLedger,
  large: (categories, now) => createLargeLedger(categories, now, 100_000),
  extreme: createExtremeLedger,
};

/** Returns storage that is onboarded in EUR and is not kept across reloads. */
export async function createScenarioStorage(
  name: string,
  locale: DeviceLocale,
): Promise<Storage> {
  const createLedger = SCENARIOS[name];
  if (!createLedger) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const categoryNames = getPresetCategoryNames(createI18n(locale).t);
  const ledger = createLedger(
    createPresetCategories(categoryNames, createId),
    new Date(),
  );
  const settings = {
    ...createInitialSettings(locale),
    onboarded: true,
    currency: 'EUR',
  };
  const storage = await createTemporaryStorage();
  await storage.repository.open();
  await storage.repository.write(writer => writeSnapshot(writer, ledger));
  await storage.settingsStore.write(JSON.stringify(settings));
  return storage;
}
