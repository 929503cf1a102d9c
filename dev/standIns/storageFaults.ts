import type {LedgerReader} from '@services/repository';
import type {Storage} from './browserStorage';

const SLOW_READ_DELAY_MS = 10_000;

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Simulated storage failure'));
}

function delaySums(reader: LedgerReader): LedgerReader {
  return {
    ...reader,
    async sumMovements(filter) {
      await new Promise(resolve => setTimeout(resolve, SLOW_READ_DELAY_MS));
      return reader.sumMovements(filter);
    },
  };
}

/** `unreadable` and `slow` affect figures only, so the app still starts. */
export function applyStorageFault(
  storage: Storage,
  fault: string | null,
): Storage {
  const {repository, settingsStore} = storage;
  function wrapReader(wrap: (reader: LedgerReader) => LedgerReader): Storage {
    return {
      settingsStore,
      repository: {
        ...repository,
        read: callback => repository.read(reader => callback(wrap(reader))),
      },
    };
  }

  switch (fault) {
    case 'failing':
      return {
        repository: {...repository, write: rejectCall},
        settingsStore: {...settingsStore, write: rejectCall},
      };
    case 'unreadable':
      return wrapReader(reader => ({...reader, sumMovements: rejectCall}));
    case 'slow':
      return wrapReader(delaySums);
    default:
      return storage;
  }
}
