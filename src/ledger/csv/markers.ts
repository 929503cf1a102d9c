import {cacheByKey} from './cache';
import type {CsvRecord} from './records';
import type {SkipReason} from './remarks';
import {findMarker, type Marker} from './vocabulary';

const MAX_NOTE_MARKER_LENGTH = 20;

type SkipMarker = Extract<Marker, SkipReason>;
export type TypeMarker = Exclude<Marker, SkipMarker>;

export function isSkipMarker(marker: Marker | null): marker is SkipMarker {
  return (
    marker === 'transfer' ||
    marker === 'openingBalance' ||
    marker === 'total' ||
    marker === 'zoneMovement'
  );
}

/** "Transfer" does not count here: as a note, it is often a payment to someone. */
function findNoteMarker(note: string): Marker | null {
  const marker =
    note.length <= MAX_NOTE_MARKER_LENGTH ? findMarker(note) : null;
  return marker === 'total' || marker === 'openingBalance' ? marker : null;
}

/** A stated type wins, so that an expense can be in a category named "Transfer". */
export function createMarkerReader() {
  const getMarker = cacheByKey(findMarker);
  return function readMarker(
    typeText: string,
    categoryName: string,
    note: string,
  ): Marker | null {
    const typeMarker = getMarker(typeText);
    if (
      typeMarker !== null &&
      typeMarker !== 'inflow' &&
      typeMarker !== 'outflow'
    ) {
      return typeMarker;
    }
    const labelMarker =
      categoryName === '' ? findNoteMarker(note) : getMarker(categoryName);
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
