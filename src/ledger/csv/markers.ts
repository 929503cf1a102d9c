import {cacheByKey} from './cache';
import type {CsvRecord} from './records';
import type {SkipReason} from './remarks';
import {findMarker, type Marker} from './vocabulary';

/** A label such as "Total" is short and has no digit, which rules out most cells quickly. */
const SUMMARY_LABEL_PATTERN = /^\D{1,30}$/;

type SkipMarker = Extract<Marker, SkipReason>;
export type TypeMarker = Exclude<Marker, SkipMarker>;

interface RowLabels {
  typeText: string;
  categoryName: string;
  note: string;
}

export function isSkipMarker(marker: Marker | null): marker is SkipMarker {
  return (
    marker === 'transfer' ||
    marker === 'openingBalance' ||
    marker === 'total' ||
    marker === 'zoneMovement'
  );
}

/** "Transfer" does not count here: as a note, it is often a payment to someone. */
function findSummaryMarker(texts: readonly string[]): Marker | null {
  const marker = texts
    .filter(text => SUMMARY_LABEL_PATTERN.test(text))
    .map(findMarker)
    .find(each => each === 'total' || each === 'openingBalance');
  return marker ?? null;
}

/** A stated type wins, so that an expense can be in a category named "Transfer". */
export function createMarkerReader() {
  const getMarker = cacheByKey(findMarker);
  return function readMarker(
    {cells}: CsvRecord,
    {typeText, categoryName, note}: RowLabels,
  ): Marker | null {
    const typeMarker = getMarker(typeText);
    if (
      typeMarker !== null &&
      typeMarker !== 'inflow' &&
      typeMarker !== 'outflow'
    ) {
      return typeMarker;
    }
    // Without a note, "Total" may stand in a column that is not imported.
    const labelMarker =
      categoryName === ''
        ? findSummaryMarker(note === '' ? cells : [note])
        : getMarker(categoryName);
    return isSkipMarker(labelMarker) ? labelMarker : typeMarker;
  };
}

/** For a row without a date: a cell is "Grand total", or starts like "Total March". */
export function isTotalRow({cells}: CsvRecord): boolean {
  return cells
    .filter(Boolean)
    .flatMap(cell => [cell, ...cell.split(' ', 1)])
    .some(text => findMarker(text) === 'total');
}
