import {parseRecord} from '@ledger/fieldSchemas';
import {
  createInitialSettings,
  settingsSchema,
  type Settings,
} from '@ledger/settings';
import type {DeviceLocale, ServiceDependencies} from './dependencies';
import type {LedgerReader} from './repository';

export type SettingsDependencies = Pick<
  ServiceDependencies,
  'repository' | 'settingsStore' | 'locale'
>;

/**
 * An absent or invalid value gives the initial settings. Onboarding then asks
 * for the currency again, and the ledger is untouched.
 */
function parseSettings(json: string | null, locale: DeviceLocale): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return createInitialSettings(locale);
  }
}

/** For use inside a repository callback, so that settings and ledger agree. */
export async function readSettings(
  {settingsStore, locale}: SettingsDependencies,
  reader: LedgerReader,
): Promise<Settings> {
  const pendingJson = await reader.getPendingSettings();
  return parseSettings(pendingJson ?? (await settingsStore.read()), locale);
}

export function loadSettings(
  dependencies: SettingsDependencies,
): Promise<Settings> {
  return dependencies.repository.read(reader =>
    readSettings(dependencies, reader),
  );
}

/**
 * Copies the settings that an import or erase committed with its data into the
 * settings store. Until that succeeds, `loadSettings` prefers the pending ones.
 */
export async function applyPendingSettings({
  repository,
  settingsStore,
}: SettingsDependencies): Promise<void> {
  if ((await repository.read(reader => reader.getPendingSettings())) === null) {
    return;
  }
  // One transaction, so that a concurrent call cannot copy them over an update.
  await repository.write(async writer => {
    const pendingJson = await writer.getPendingSettings();
    if (pendingJson !== null) {
      await settingsStore.write(pendingJson);
      await writer.setPendingSettings(null);
    }
  });
}

export async function updateSettings(
  dependencies: SettingsDependencies,
  changes: Partial<Settings>,
): Promise<void> {
  const {repository, settingsStore, locale} = dependencies;
  await applyPendingSettings(dependencies);
  // Reads nothing from the repository: its queue keeps two updates from
  // overwriting each other.
  await repository.read(async () => {
    const current = parseSettings(await settingsStore.read(), locale);
    const updated = parseRecord(settingsSchema, {...current, ...changes});
    await settingsStore.write(JSON.stringify(updated));
  });
}
