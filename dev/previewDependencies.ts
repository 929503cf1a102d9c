import {v4 as createId} from 'uuid';
import type {AppDependencies} from '@context/dependencies';
import {version} from '../package.json';
import {createScenarioStorage} from './scenarios';
import {browserFileAccess} from './standIns/browserFileAccess';
import {getBrowserLocale} from './standIns/browserLocale';
import {createPersistentStorage} from './standIns/browserStorage';
import {PreviewDatePicker} from './standIns/PreviewDatePicker';
import {createPreviewNotifier} from './standIns/previewNotifier';
import {PreviewPager} from './standIns/PreviewPager';
import {applyStorageFault} from './standIns/storageFaults';

/** `parameters` are those of the preview's address: see docs/architecture.md. */
export async function createPreviewDependencies(
  parameters: URLSearchParams,
): Promise<AppDependencies> {
  const locale = getBrowserLocale();
  const scenario = parameters.get('scenario');
  const storage = scenario
    ? await createScenarioStorage(scenario, locale)
    : await createPersistentStorage();
  return {
    ...applyStorageFault(storage, parameters.get('storage')),
    notifier: createPreviewNotifier(
      parameters.get('notifications') === 'denied' ? 'denied' : 'granted',
    ),
    fileAccess: browserFileAccess,
    clock: {now: () => new Date()},
    createId,
    locale,
    appVersion: version,
    systemSettings: {
      applyTheme(preference) {
        document.documentElement.style.colorScheme =
          preference === 'system' ? 'light dark' : preference;
      },
    },
    Pager: PreviewPager,
    datePicker: {presentation: 'inline', Picker: PreviewDatePicker},
  };
}
