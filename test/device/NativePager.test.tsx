import {fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle, type Ref} from 'react';
import {Text, View, type ViewProps} from 'react-native';
import {NativePager} from '@device/NativePager';

const mockSetPage = jest.fn();

function MockPagerView({ref, ...props}: ViewProps & {ref: Ref<object>}) {
  useImperativeHandle(ref, () => ({setPage: mockSetPage}));
  return <View testID="pager" {...props} />;
}

jest.mock('react-native-pager-view', () => ({
  __esModule: true,
  default: MockPagerView,
}));

const onPageChange = jest.fn();

function createPager(pageIndex: number) {
  return (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text>First</Text>
      <Text>Second</Text>
    </NativePager>
  );
}

function swipeToPage(position: number) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: {position},
  });
}

beforeEach(() => jest.clearAllMocks());

it('starts on pageIndex without scrolling', () => {
  render(createPager(1));

  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1);
  expect(mockSetPage).not.toHaveBeenCalled();
});

it('scrolls when pageIndex changes', () => {
  render(createPager(0));

  screen.rerender(createPager(1));

  expect(mockSetPage.mock.calls).toEqual([[1]]);
});

it('reports the page that a swipe selects', () => {
  render(createPager(0));

  swipeToPage(1);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

it('does not scroll again to the page that a swipe selected', () => {
  render(createPager(0));

  swipeToPage(1);
  screen.rerender(createPager(1));

  expect(mockSetPage).not.toHaveBeenCalled();
});
