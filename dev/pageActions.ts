import type {Page} from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** The last match is the topmost: a dialog renders after its screen. */
function pressControl(page: Page, role: Role, name: Name): Promise<void> {
  return page.getByRole(role, {name, exact: true}).last().click();
}

/** What a person does in the preview, for browser tests, screenshots and timing. */
export function createPageActions(page: Page) {
  return {
    pressButton: (name: Name) => pressControl(page, 'button', name),
    openTab: (name: Name) => pressControl(page, 'tab', name),
    chooseOption: (name: Name) => pressControl(page, 'radio', name),
    toggleCheckbox: (name: Name) => pressControl(page, 'checkbox', name),
    toggleSwitch: (name: Name) => pressControl(page, 'switch', name),
    typeText: (name: Name, text: string) =>
      page
        .getByRole('textbox', {name, exact: true})
        .or(page.getByRole('searchbox', {name, exact: true}))
        .last()
        .fill(text),
    waitForText: (text: Name) =>
      page
        .getByText(text, {exact: true})
        .filter({visible: true})
        .first()
        .waitFor(),
  };
}
