import {createPageActions} from '../../dev/pageActions';
import {openPreview} from './support/preview';

it('replaces a selected amount that was shown with grouping', async () => {
  const page = await openPreview('/?scenario=empty');
  const {pressButton, typeText} = createPageActions(page);
  await pressButton('Income');
  await typeText('Amount', '3000');
  await typeText('Note', 'March');

  await typeText('Amount', '2500');

  expect(await page.getByTestId('entry-amount').inputValue()).toBe('2500');
});
