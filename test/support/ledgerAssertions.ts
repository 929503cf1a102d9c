import {getViolation, type Violation} from '@ledger/errors';
import {loadHubSummary} from '@services/hub';
import {readSnapshot} from './snapshot';
import type {TestDependencies} from './testDependencies';

/** Returns the rule that rejected `write`, or null if it succeeded. */
export async function getRejection(
  write: Promise<unknown>,
): Promise<Violation | null> {
  try {
    await write;
    return null;
  } catch (error) {
    const violation = getViolation(error);
    if (violation === null) {
      throw error;
    }
    return violation;
  }
}

export function loadLedger({repository}: TestDependencies) {
  return repository.read(readSnapshot);
}

export async function loadZoneTotals(dependencies: TestDependencies) {
  return (await loadHubSummary(dependencies, '2027-03-14')).zoneTotals;
}
