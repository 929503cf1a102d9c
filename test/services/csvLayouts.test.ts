import Papa from 'papaparse';
import {
  decodeCsv,
  describeRemarks,
  planCsv,
  readCsvFixture,
} from '../support/csv';

const LAYOUTS = [
  {
    fixture: 'cashew.csv',
    delimiter: ',',
    totals: {count: 4, income: 2400_00, expenses: 1210_30},
    skipped: ['6 transfer', '7 transfer', '8 otherCurrency', '10 noAmount'],
    newCategories: ['Dining'],
  },
  {
    fixture: 'ivy-wallet.csv',
    delimiter: ',',
    totals: {count: 4, income: 7400_00, expenses: 1367_00},
    skipped: ['5 transfer', '6 noDate'],
    newCategories: ['Food & Drinks'],
  },
  {
    fixture: 'monekin.csv',
    delimiter: ',',
    totals: {count: 4, income: 1850_00, expenses: 178_49},
    skipped: ['4 transfer', '5 transfer'],
    newCategories: ['Food'],
  },
  {
    fixture: 'monefy.csv',
    delimiter: ';',
    totals: {count: 5, income: 2100_00, expenses: 1175_59},
    skipped: [
      '2 openingBalance',
      '7 transfer',
      '8 transfer',
      '10 otherCurrency',
    ],
    newCategories: ['House', 'Food'],
  },
  {
    fixture: 'money-manager.csv',
    delimiter: ',',
    totals: {count: 4, income: 3200_00, expenses: 96_49},
    skipped: ['5 transfer', '6 transfer'],
    newCategories: ['Food', 'Household'],
  },
  {
    fixture: 'spreadsheet-signed.csv',
    delimiter: '\t',
    totals: {count: 4, income: 2000_00, expenses: 1180_50},
    skipped: ['1 aboveHeader', '9 total'],
    newCategories: ['Pets'],
  },
  {
    fixture: 'spreadsheet-two-columns.csv',
    delimiter: ';',
    totals: {count: 4, income: 2350_00, expenses: 1142_94},
    skipped: ['7 total'],
    newCategories: ['Lohn', 'Wohnen', 'Lebensmittel', 'Verkehr'],
  },
];

const VARIANTS: Record<string, (rows: string[][]) => string> = {
  commas: rows => Papa.unparse(rows, {delimiter: ','}),
  semicolons: rows => Papa.unparse(rows, {delimiter: ';'}),
  tabs: rows => Papa.unparse(rows, {delimiter: '\t'}),
  'every cell quoted': rows => Papa.unparse(rows, {quotes: true}),
  'upper case': rows => Papa.unparse(rows).toUpperCase(),
  'lower case': rows => Papa.unparse(rows).toLowerCase(),
  'LF line endings': rows => Papa.unparse(rows, {newline: '\n'}),
  'CR line endings': rows => Papa.unparse(rows, {newline: '\r'}),
  'empty rows': rows =>
    Papa.unparse(rows.flatMap(row => [row.map(() => ''), [''], row])),
  'a title above the header': rows =>
    Papa.unparse([['My money; 2027, so far'], ['Income', '1'], [''], ...rows]),
  'padded cells': rows =>
    Papa.unparse(rows.map(row => row.map(cell => ` ${cell} `))),
  'dates as 26.02.2027': rows =>
    Papa.unparse(rows).replace(/2027-(\d\d)-(\d\d)T?/g, '$2.$1.2027 '),
  'dates as Feb 26 2027': rows =>
    Papa.unparse(rows)
      .replace(/2027-02-(\d\d)T?/g, 'Feb $1 2027 ')
      .replace(/(\d\d)\/02\/2027/g, 'Feb $1 2027')
      .replace(/2\/(\d\d)\/2027 /g, '$1 February 2027 ')
      .replace(/3\/(\d)\/2027 /g, '$1 March 2027 ')
      .replace(/02\/03\/2027/g, 'Mar 2 2027'),
};

async function readTotals(content: string | Uint8Array) {
  const {movements, cashFlow} = await planCsv(content);
  const {income, expenses} = cashFlow;
  return {count: movements.length, income, expenses};
}

describe.each(LAYOUTS)('$fixture', layout => {
  const bytes = readCsvFixture(layout.fixture);

  it('gives its totals without a question', async () => {
    expect(await readTotals(bytes)).toEqual(layout.totals);
  });

  it('lists each skipped row with its line and reason', async () => {
    const {skipped} = await planCsv(bytes);

    expect(describeRemarks(skipped)).toEqual(layout.skipped);
  });

  it('creates only the categories that the ledger lacks', async () => {
    const {newCategories} = await planCsv(bytes);

    expect(newCategories.map(({name}) => name)).toEqual(layout.newCategories);
  });

  it.each(Object.entries(VARIANTS))(
    'gives the same totals with %s',
    async (_name, writeVariant) => {
      const {data} = Papa.parse<string[]>(await decodeCsv(bytes), {
        delimiter: layout.delimiter,
      });

      expect(await readTotals(writeVariant(data))).toEqual(layout.totals);
    },
  );
});
