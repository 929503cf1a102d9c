import {useState} from 'react';
import {useDependencies} from '@context/dependencies';

/** Returns `storedId`, or a new id that stays the same while the form is open. */
export function useRecordId(storedId: string | undefined): string {
  const {createId} = useDependencies();
  const [id] = useState(() => storedId ?? createId());
  return id;
}
