import type {Repository} from '@services/repository';
import {createTaskQueue} from '@services/taskQueue';
import {createMemoryReader} from './memoryReader';
import {createEmptyState} from './memoryState';
import {createMemoryWriter} from './memoryWriter';

/** The repository without SQL. A write changes a copy, kept only on success. */
export function createMemoryRepository(): Repository {
  const enqueueTask = createTaskQueue();
  let state = createEmptyState();
  return {
    async open() {},
    read: callback => enqueueTask(() => callback(createMemoryReader(state))),
    write: callback =>
      enqueueTask(async () => {
        const draftState = {...state};
        const result = await callback(createMemoryWriter(draftState));
        state = draftState;
        return result;
      }),
    async compact() {},
  };
}
