import {createPageActions} from '../../dev/pageActions';
import {openPreview} from './support/preview';

it('keeps a first launch and its income across a reload', async () => {
  const page = await openPreview('/', {locale: 'en-US'});
  const {pressButton, chooseOption, typeText, waitForText} =
    createPageActions(page);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start');
  await pressButton('Income');
  await typeText('Amount', '2,000');
  await chooseOption('Salary');
  await pressButton('Save');
  await waitForText('Movement saved');

  await page.reload();

  expect(await page.getByTestId('hub-balance').textContent()).toBe('$2,000.00');
});
