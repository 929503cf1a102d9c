import {useRef, useState} from 'react';
import {useDependencies} from '@context/dependencies';
import {CsvRefusalError, type CsvRefusal} from '@ledger/csv/refusals';
import type {CsvTable} from '@ledger/csv/table';
import {parseCsvTable, pickCsvFile} from '@services/csvFile';

export interface CsvFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  table: CsvTable;
}

export type RefusalCause = CsvRefusal | 'unreadable';

type FileStep =
  | {name: 'start'}
  | {name: 'reading'; percent: number}
  | {name: 'refused'; cause: RefusalCause}
  | {name: 'read'; file: CsvFile};

export function useCsvFile() {
  const dependencies = useDependencies();
  const [step, setStep] = useState<FileStep>({name: 'start'});
  const [isPicking, setIsPicking] = useState(false);
  const isLocked = useRef(false);

  async function chooseFile(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPicking(true);
    try {
      const picked = await pickCsvFile(dependencies);
      if (picked !== null) {
        setStep({name: 'reading', percent: 0});
        const table = await parseCsvTable(picked.text, percent =>
          setStep({name: 'reading', percent}),
        );
        const file = {id: dependencies.createId(), name: picked.name, table};
        setStep({name: 'read', file});
      }
    } catch (error) {
      setStep({
        name: 'refused',
        cause: error instanceof CsvRefusalError ? error.refusal : 'unreadable',
      });
    }
    setIsPicking(false);
    isLocked.current = false;
  }

  return {step, isPicking, chooseFile};
}
