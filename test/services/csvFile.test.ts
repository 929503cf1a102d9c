import {parseCsvTable, pickCsvFile} from '@services/csvFile';
import {createFakeFileAccess} from '../fakes/fakeFileAccess';
import {decodeCsv} from '../support/csv';

const ROW = '2027-03-01,-1\n';

it.each([
  ['an empty file', '', 'empty'],
  ['separators alone', '\ufeff\r\n,,,\r\n', 'empty'],
  ['a header alone', 'Date,Amount\n,\n', 'headerOnly'],
  ['plain text', 'Dear diary\nNothing today', 'singleColumn'],
  ['201 columns', `Date,Amount${',x'.repeat(199)}\n${ROW}`, 'tooManyColumns'],
  [
    '501 rows with a stray quote',
    `Date,Amount\n${'"a" b,1\n'.repeat(501)}`,
    'unbalancedQuotes',
  ],
  ['a backup', '{"app": "fourfold", "schemaVersion": 1}', 'json'],
  ['an .xlsx file', Buffer.from('504b030414000600ff', 'hex'), 'workbook'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae100', 'hex'), 'workbook'],
  [
    'Windows-1252',
    Buffer.from(`Date,Amount\n${ROW}Café`, 'latin1'),
    'encoding',
  ],
  [
    'UTF-16 without a BOM',
    Buffer.from(`Date,Amount\n${ROW}`, 'utf16le'),
    'encoding',
  ],
])('refuses %s', async (_name, content, refusal) => {
  await expect(parseCsvTable(await decodeCsv(content))).rejects.toMatchObject({
    refusal,
  });
});

it('refuses a file over 50 MB without reading it', async () => {
  const fileAccess = createFakeFileAccess();
  const readBytes = jest.fn();
  fileAccess.fileToPick = {
    name: 'a.csv',
    byteCount: 50_000_001,
    readBytes,
  };

  await expect(pickCsvFile({fileAccess})).rejects.toMatchObject({
    refusal: 'tooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

it('reads 200,000 rows', async () => {
  const table = await parseCsvTable(`Date,Amount\n${ROW.repeat(200_000)}`);

  expect(table.records.length).toBe(200_000);
});

it('refuses 200,001 rows', async () => {
  await expect(
    parseCsvTable(`Date,Amount\n${ROW.repeat(200_001)}`),
  ).rejects.toMatchObject({
    refusal: 'tooManyRows',
  });
});

it('lets timers run while it reads', async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await parseCsvTable(`Date,Amount\n${ROW.repeat(10_000)}`);

  expect(onTimer).toHaveBeenCalled();
});

it('finds the header below a summary of the sheet', async () => {
  const table = await parseCsvTable(
    `Income,Expenses\n10,20\nDate,Amount\n${ROW}`,
  );

  expect(table.columnNames).toEqual(['Date', 'Amount']);
});

it('keeps the first row of a file without a header', async () => {
  const table = await parseCsvTable('2027-03-01;-1,50\n2027-03-02;-2,50');

  expect(table.records.map(({cells}) => cells[1])).toEqual(['-1,50', '-2,50']);
});

it('finds a header whose names are unknown below a title', async () => {
  const table = await parseCsvTable('Budget\nJour;Montant\n2027-03-01;-1,50');

  expect(table.columnNames).toEqual(['Jour', 'Montant']);
});
