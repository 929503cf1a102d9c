import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import ledgerTexts from '@i18n/locales/en/ledger.json';
import {detectColumnRoles} from '@ledger/csv/columns';
import type {ImportPlan} from '@ledger/csv/plan';
import type {Remark} from '@ledger/csv/remarks';
import {parseCsvTable, pickCsvFile} from '@services/csvFile';
import {previewCsvImport, type ImportChoices} from '@services/csvPreview';
import {createFakeFileAccess, createPickedFile} from '../fakes/fakeFileAccess';
import {
  createTestDependencies,
  type TestDependencies,
} from './testDependencies';

export interface PreviewOptions {
  /** Defaults to an empty ledger in EUR. */
  dependencies?: TestDependencies;
  choices?: ImportChoices;
  currency?: string;
}

export function getCsvFixturePath(name: string): string {
  return join(__dirname, '../fixtures/csv', name);
}

export function readCsvFixture(name: string): Uint8Array {
  return readFileSync(getCsvFixturePath(name));
}

/** Picks and decodes `content` as the app does. */
export async function decodeCsv(content: string | Uint8Array): Promise<string> {
  const fileAccess = createFakeFileAccess();
  fileAccess.fileToPick = createPickedFile('records.csv', content);
  return (await pickCsvFile({fileAccess}))!.text;
}

/** Previews `content` with the detected columns. */
export async function previewCsv(
  content: string | Uint8Array,
  {dependencies, choices = {}, currency = 'EUR'}: PreviewOptions = {},
) {
  const table = await parseCsvTable(await decodeCsv(content));
  return previewCsvImport(dependencies ?? (await createTestDependencies()), {
    table,
    roles: detectColumnRoles(table.columnNames),
    choices,
    currency,
    presetNames: ledgerTexts.presetCategories,
  });
}

/** Rejects if the preview has a problem or an open question. */
export async function planCsv(
  content: string | Uint8Array,
  options?: PreviewOptions,
): Promise<ImportPlan> {
  const {plan, problem, questions} = await previewCsv(content, options);
  if (plan === null) {
    const causes = problem ?? questions.map(({id}) => id).join(', ');
    throw new Error(`The preview has no plan because of: ${causes}`);
  }
  return plan;
}

/** Gives "4 transfer" for a transfer on line 4. */
export function describeRemarks(remarks: readonly Remark[]): string[] {
  return remarks.map(({record, reason}) => `${record.line} ${reason}`);
}

/** Gives "expense 1250" for an expense of 12.50. */
export function describeMovements({movements}: ImportPlan): string[] {
  return movements.map(({type, amount}) => `${type} ${amount}`);
}
