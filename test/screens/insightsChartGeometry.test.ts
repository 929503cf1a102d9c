import {getBarHeight, getLinePoints} from '@screens/Insights/chartGeometry';

const PLOT = {width: 120, top: 10, bottom: 110, columnCount: 12};

it.each([
  [500_00, 50],
  [1, 4],
  [0, 0],
  [-20_00, 0],
])(
  'draws %i beside a maximum of 1,000.00 at %i of 100 points',
  (amount, expected) => {
    expect(getBarHeight(amount, 1000_00, 100)).toBe(expected);
  },
);

it('spreads the values between the bottom and the top of the last columns', () => {
  expect(getLinePoints([-100_00, 0, 300_00], PLOT)).toEqual([
    {x: 95, y: 110},
    {x: 105, y: 85},
    {x: 115, y: 10},
  ]);
});

it('draws a 5% fall as 5% of the height', () => {
  expect(getLinePoints([100_00, 95_00], PLOT).map(({y}) => y)).toEqual([
    10, 15,
  ]);
});

it('draws zeros on the baseline', () => {
  expect(getLinePoints([0, 0], PLOT).map(({y}) => y)).toEqual([110, 110]);
});
