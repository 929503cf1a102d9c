import fc from 'fast-check';
import Papa from 'papaparse';
import {parseRecordBatches} from '@ledger/csv/records';

function parseRecords(text: string) {
  return [...parseRecordBatches(text, ',')].flatMap(({records}) => records);
}

it('numbers lines across blank lines and line breaks in cells', () => {
  const records = parseRecords('a,"one\r\ntwo\nthree"\r\n\r\n,\r\nb,c');

  expect(records.map(({line}) => line)).toEqual([1, 6]);
});

it('counts 100,000 blank lines', () => {
  const records = parseRecords(`a,b\n${',\r\n'.repeat(100_000)}c,d`);

  expect(records.map(({line}) => line)).toEqual([1, 100_002]);
});

it('reads a file that mixes CRLF and LF', () => {
  const records = parseRecords('a,"b"\r\nc,d\ne,f\r\n');

  expect(records.map(({cells}) => cells.join(''))).toEqual(['ab', 'cd', 'ef']);
});

it.each([
  ['never closed', 'a,b\nc,"open\ne,f'],
  ['closed by a later cell', 'a,b\nc,"open\ne,"f"'],
  ['followed by text', 'a,b\nc,"Big" sale\ne,f'],
])('loses only one line to a quote that is %s', (_name, text) => {
  expect(parseRecords(text)).toMatchObject([
    {line: 1, isMalformed: false},
    {line: 2, isMalformed: true},
    {line: 3, isMalformed: false, cells: ['e', 'f']},
  ]);
});

it('keeps a quote inside an unquoted cell', () => {
  expect(parseRecords('a,12" pizza')[0]?.cells).toEqual(['a', '12" pizza']);
});

it('reports a row of 70,000 characters and reads on', () => {
  expect(parseRecords(`a,${'x'.repeat(70_000)}\nb,c`)).toMatchObject([
    {line: 1, isMalformed: true},
    {line: 2, cells: ['b', 'c']},
  ]);
});

it('returns every row of a text that spans several windows', () => {
  const cellArbitrary = fc.string({
    unit: fc.constantFrom('a', '"', ',', '\n', '\r\n', ' ', '\ufeff'),
  });
  fc.assert(
    fc.property(fc.array(cellArbitrary, {minLength: 1}), cells => {
      const rows = Array.from({length: 8000}, (_, index) => [
        `row ${index}`,
        cells[index % cells.length]!,
      ]);

      const records = parseRecords(Papa.unparse(rows));

      expect(records.map(record => record.cells).join('|')).toBe(
        rows.map(row => row.map(cell => cell.trim())).join('|'),
      );
    }),
    {seed: 6, numRuns: 15},
  );
});
