import {getLocalDate, type IsoDate} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import type {Hundredths} from '@ledger/money';
import type {HistoryPage, HistoryTotals} from '@services/history';

export interface TimelinePage extends HistoryPage {
  filterKey: string;
  /** Null after the first page. */
  totals: HistoryTotals | null;
}

export type TimelineItem = {key: string} & (
  | {kind: 'totals'; totals: HistoryTotals}
  | {kind: 'day'; date: IsoDate; total: Hundredths}
  | {kind: 'movement'; movement: Movement; isFirst: boolean; isLast: boolean}
);

interface Timeline {
  /** Identifies the filter that the items were loaded for. */
  filterKey: string;
  totals: HistoryTotals;
  items: TimelineItem[];
}

interface Day {
  date: IsoDate;
  total: Hundredths;
  movements: Movement[];
}

/** Joins the parts of a day that spans several pages. */
function groupByDay(pages: readonly HistoryPage[]): Day[] {
  const days = new Map<IsoDate, Day>();
  for (const {movements, dayTotals} of pages) {
    for (const movement of movements) {
      const date = getLocalDate(movement.occurredAt);
      const day = days.get(date) ?? {
        date,
        total: dayTotals[date] ?? 0,
        movements: [],
      };
      day.movements.push(movement);
      days.set(date, day);
    }
  }
  return [...days.values()];
}

function toDayItems({date, total, movements}: Day): TimelineItem[] {
  return [
    {kind: 'day', key: `day:${date}`, date, total},
    ...movements.map((movement, index): TimelineItem => ({
      kind: 'movement',
      // A new date makes a new key, so the list does not scroll after the row.
      key: `movement:${movement.occurredAt}:${movement.id}`,
      movement,
      isFirst: index === 0,
      isLast: index === movements.length - 1,
    })),
  ];
}

export function toTimeline(pages: readonly TimelinePage[]): Timeline {
  const [firstPage] = pages;
  if (!firstPage?.totals) {
    throw new TypeError('pages[0].totals is required');
  }
  const {filterKey, totals} = firstPage;
  // FlashList keeps the first visible item still when the data changes. With
  // the totals as an item, not a header, a list at the top stays at the top.
  const totalsItem: TimelineItem = {kind: 'totals', key: 'totals', totals};
  return {
    filterKey,
    totals,
    items: [totalsItem, ...groupByDay(pages).flatMap(toDayItems)],
  };
}
