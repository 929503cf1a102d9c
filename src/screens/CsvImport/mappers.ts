import type {TFunction} from 'i18next';
import type {Formatter} from '@i18n/formatter';
import {readAmount} from '@ledger/csv/amountCell';
import {COLUMN_ROLES, type ColumnRoles} from '@ledger/csv/columns';
import type {ImportPlan} from '@ledger/csv/plan';
import type {Question} from '@ledger/csv/questions';
import type {Remark} from '@ledger/csv/remarks';
import {shortenText} from '@ledger/csv/shortenText';
import type {CsvTable} from '@ledger/csv/table';
import type {Category, Movement} from '@ledger/entities';

export const COLLAPSED_ROW_COUNT = 5;
const EXCERPT_LENGTH = 120;
/** How far down a column to look for a value that shows what it holds. */
const SAMPLE_ROW_COUNT = 50;

const IRREGULAR_ROW_REASONS: Remark['reason'][] = [
  'aboveHeader',
  'malformed',
  'extraCells',
  'total',
];

const SECTION_NAMES = [
  'movements',
  'skipped',
  'changed',
  'alreadyRecorded',
  'newCategories',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export interface HeadingItem {
  type: 'heading';
  section: SectionName;
  rowCount: number;
  isExpanded: boolean;
}

export interface RowItem {
  type: SectionName;
  row: Movement | Remark | Category;
  isFirst: boolean;
  isLast: boolean;
}

/** Flattens the plan's non-empty sections into one virtualized list. */
export function listPreviewItems(
  plan: ImportPlan,
  expandedSections: readonly SectionName[],
): (HeadingItem | RowItem)[] {
  return SECTION_NAMES.filter(section => plan[section].length > 0).flatMap(
    section => {
      const isExpanded = expandedSections.includes(section);
      const rowCount = plan[section].length;
      const rows = plan[section].slice(
        0,
        isExpanded ? rowCount : COLLAPSED_ROW_COUNT,
      );
      return [
        {type: 'heading' as const, section, rowCount, isExpanded},
        ...rows.map((row, index) => ({
          type: section,
          row,
          isFirst: index === 0,
          isLast: index === rows.length - 1,
        })),
      ];
    },
  );
}

/** Joins the cells that are not empty into one short line. */
function toExcerpt(cells: readonly string[]): string {
  const text = cells.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return shortenText(text, EXCERPT_LENGTH);
}

/** Shows the imported columns, unless the row does not follow the columns at all. */
export function getRemarkExcerpt(
  {record, reason}: Remark,
  roles: ColumnRoles,
): string {
  const {cells} = record;
  const importedCells = COLUMN_ROLES.flatMap(role =>
    cells.filter((_, index) => roles[index] === role),
  );
  const excerpt = IRREGULAR_ROW_REASONS.includes(reason)
    ? ''
    : toExcerpt(importedCells);
  return excerpt || toExcerpt(cells);
}

/** Leaves out the columns without a name or a value, which spreadsheets pad rows with. */
export function listColumns({columnNames, records}: CsvTable, t: TFunction) {
  const sample = records.slice(0, SAMPLE_ROW_COUNT);
  return columnNames
    .map((name, index) => ({
      index,
      name,
      example: sample.find(({cells}) => cells[index])?.cells[index] ?? '',
    }))
    .filter(({name, example}) => name !== '' || example !== '')
    .map(({index, name, example}) => ({
      index,
      name: toExcerpt([name]) || t('csv.columns.unnamed', {number: index + 1}),
      example: toExcerpt([example]),
    }));
}

export interface AnswerOption {
  value: Question['options'][number];
  /** What the example means under this answer. */
  detail: string | undefined;
}

export function listAnswerOptions(
  question: Question,
  t: TFunction,
  {formatDate, formatAmount}: Formatter,
): AnswerOption[] {
  const {date, amount} = question.example;
  switch (question.id) {
    case 'dateOrder':
      return question.options.map(value => {
        const reading = date.readings[value];
        return {
          value,
          detail: reading ? formatDate(reading) : t('csv.reasons.invalidDate'),
        };
      });
    case 'decimalSeparator':
      return question.options.map(value => {
        const reading = readAmount(amount, value);
        return {
          value,
          detail: reading ? formatAmount(reading.amount) : undefined,
        };
      });
    default:
      return question.options.map(value => ({
        value,
        detail: t(`csv.answerHints.${value}`),
      }));
  }
}
