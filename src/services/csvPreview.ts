import type {PresetCategoryNames} from '@ledger/categories';
import {
  createCategoryLookup,
  type CategoryLookup,
} from '@ledger/csv/categoryLookup';
import {
  findMissingColumn,
  type ColumnRoles,
  type MissingColumn,
} from '@ledger/csv/columns';
import {createRecordedIndex} from '@ledger/csv/duplicates';
import {createEntryReader, type Entry} from '@ledger/csv/entries';
import {
  createRefundCheck,
  getMovementType,
  readFlow,
  type Flow,
} from '@ledger/csv/flows';
import {filterByCurrency} from '@ledger/csv/foreignCurrency';
import {
  buildImportPlan,
  findDateRange,
  type ImportPlan,
  type PlanProblem,
} from '@ledger/csv/plan';
import {planRow} from '@ledger/csv/plannedRows';
import {
  resolveConventions,
  type Answers,
  type Conventions,
  type Question,
} from '@ledger/csv/questions';
import {separateRemarks, type Remark} from '@ledger/csv/remarks';
import type {CsvTable} from '@ledger/csv/table';
import {isZoneType} from '@ledger/movementTypes';
import {createPassRunner, type RunPass} from './csvPasses';
import type {LedgerDependencies} from './dependencies';
import {readMatchesInBatches} from './movementBatches';
import type {ProgressCallback} from './progress';

/** What the person has chosen in the preview. */
export interface ImportChoices extends Partial<Answers> {
  /** By default, money that returns to an expense category is a refund. */
  keepsRefundsAsIncome?: boolean;
  includesRecorded?: boolean;
  /** Takes the amounts in `foreignCurrency` as they are, without converting. */
  relabelsCurrency?: boolean;
}

export interface PreviewRequest {
  table: CsvTable;
  roles: ColumnRoles;
  choices: ImportChoices;
  currency: string;
  presetNames: PresetCategoryNames;
}

export interface CsvPreview {
  /** What a change of columns must fix first. */
  problem: MissingColumn | PlanProblem | null;
  questions: Question[];
  /** The file's currency, if no row is in the ledger's. */
  foreignCurrency: string | null;
  /** Null while there is a problem or an open question. */
  plan: ImportPlan | null;
}

async function readEntries(
  {table, roles, choices, currency}: PreviewRequest,
  runPass: RunPass,
) {
  const results = await runPass(table.records, createEntryReader(table, roles));
  const [allEntries, rowRemarks] = separateRemarks(results);
  const {entries, remarks, foreignCurrency} = filterByCurrency(
    allEntries,
    currency,
    choices.relabelsCurrency,
  );
  const titleRemarks = table.titleRecords.map((record): Remark => ({
    record,
    reason: 'aboveHeader',
  }));
  return {
    entries,
    dates: results.flatMap(({date}) => date ?? []),
    skipped: [...titleRemarks, ...rowRemarks, ...remarks],
    foreignCurrency,
  };
}

async function loadRecordedIndex(
  {repository}: LedgerDependencies,
  flows: readonly Flow[],
) {
  const range = findDateRange(flows);
  const index = createRecordedIndex({
    comparesTime: flows.some(({entry}) => entry.date.time !== null),
  });
  if (range !== null) {
    await repository.read(reader =>
      readMatchesInBatches(reader, {range}, movements =>
        movements
          .filter(({type}) => !isZoneType(type))
          .forEach(index.addMovement),
      ),
    );
  }
  return index;
}

async function planImport(
  dependencies: LedgerDependencies,
  {entries, skipped}: {entries: Entry[]; skipped: Remark[]},
  context: {
    conventions: Conventions;
    choices: ImportChoices;
    categories: CategoryLookup;
    runPass: RunPass;
  },
) {
  const {conventions, choices, categories, runPass} = context;
  const {getKinds} = categories;
  const now = dependencies.clock.now();
  const [flows, valueRemarks] = separateRemarks(
    await runPass(entries, entry =>
      readFlow(entry, {conventions, getKinds, now}),
    ),
  );

  const recordedIndex = await loadRecordedIndex(dependencies, flows);
  const likelyRefunds = new Set(
    flows.filter(createRefundCheck(flows, getKinds)),
  );
  const rowContext = {
    categories,
    createId: dependencies.createId,
    createdAt: now.toISOString(),
    consumeMatch: recordedIndex.consumeMatch,
  };
  const [rows, textRemarks] = separateRemarks(
    await runPass(flows, flow => {
      const isRefund = !choices.keepsRefundsAsIncome && likelyRefunds.has(flow);
      return planRow(flow, getMovementType(flow, isRefund), rowContext);
    }),
  );

  return buildImportPlan({
    importedRows: rows.filter(
      row => choices.includesRecorded || !row.isRecorded,
    ),
    recordedRows: rows.filter(row => row.isRecorded),
    skipped: [...skipped, ...valueRemarks, ...textRemarks],
    storedCategories: categories.stored,
    unstoredCategories: categories.listUnstored(),
    likelyRefundCount: likelyRefunds.size,
  });
}

/** Works out what importing the table would do. It writes nothing. */
export async function previewCsvImport(
  dependencies: LedgerDependencies,
  request: PreviewRequest,
  onProgress?: ProgressCallback,
): Promise<CsvPreview> {
  const {repository, createId} = dependencies;
  const {roles, choices, presetNames} = request;
  const problem = findMissingColumn(roles);
  if (problem !== null) {
    return {problem, questions: [], foreignCurrency: null, plan: null};
  }
  const catalog = await repository.read(reader => reader.getCatalog());
  const categories = createCategoryLookup(
    catalog.categories,
    presetNames,
    createId,
  );
  const runPass = createPassRunner(onProgress);
  const file = await readEntries(request, runPass);
  const {questions, conventions} = resolveConventions(
    file,
    categories.getKinds,
    choices,
  );
  const outcome = conventions
    ? await planImport(dependencies, file, {
        conventions,
        choices,
        categories,
        runPass,
      })
    : {plan: null, problem: null};
  return {questions, foreignCurrency: file.foreignCurrency, ...outcome};
}
