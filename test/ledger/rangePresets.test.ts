import {
  findRangePreset,
  findWholeMonth,
  getPresetRanges,
  setRangeBound,
} from '@ledger/rangePresets';

describe('getPresetRanges', () => {
  it('ends this week on Sunday 14 March when weeks start on Monday', () => {
    expect(getPresetRanges('2027-03-14', 1).thisWeek).toEqual({
      from: '2027-03-08',
      to: '2027-03-14',
    });
  });

  it('starts this week on Sunday 14 March when weeks start on Sunday', () => {
    expect(getPresetRanges('2027-03-14', 7).thisWeek).toEqual({
      from: '2027-03-14',
      to: '2027-03-20',
    });
  });

  it('gives February as last month on 31 March', () => {
    expect(getPresetRanges('2028-03-31', 1).lastMonth).toEqual({
      from: '2028-02-01',
      to: '2028-02-29',
    });
  });

  it('gives the previous December as last month in January', () => {
    expect(getPresetRanges('2027-01-01', 1).lastMonth).toEqual({
      from: '2026-12-01',
      to: '2026-12-31',
    });
  });
});

describe('findRangePreset', () => {
  const presetRanges = getPresetRanges('2027-03-14', 1);

  it('finds the preset with the same bounds', () => {
    const range = {from: '2027-03-01', to: '2027-03-31'};
    expect(findRangePreset(range, presetRanges)).toBe('thisMonth');
  });

  it('finds none for a range that is one day shorter', () => {
    const range = {from: '2027-03-01', to: '2027-03-30'};
    expect(findRangePreset(range, presetRanges)).toBeUndefined();
  });
});

describe('findWholeMonth', () => {
  it('finds February from its 1st to its 28th', () => {
    expect(findWholeMonth({from: '2027-02-01', to: '2027-02-28'})).toBe(
      '2027-02',
    );
  });

  it('finds none for two whole months', () => {
    expect(
      findWholeMonth({from: '2027-02-01', to: '2027-03-31'}),
    ).toBeUndefined();
  });
});

describe('setRangeBound', () => {
  const range = {from: '2027-03-05', to: '2027-03-10'};

  it('keeps the other bound while they stay in order', () => {
    expect(setRangeBound(range, 'from', '2027-03-01')).toEqual({
      from: '2027-03-01',
      to: '2027-03-10',
    });
  });

  it('moves the end to a start that passes it', () => {
    expect(setRangeBound(range, 'from', '2027-03-12')).toEqual({
      from: '2027-03-12',
      to: '2027-03-12',
    });
  });

  it('moves the start to an end that precedes it', () => {
    expect(setRangeBound(range, 'to', '2027-03-02')).toEqual({
      from: '2027-03-02',
      to: '2027-03-02',
    });
  });
});
