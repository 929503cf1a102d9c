import {createI18n, getAppLanguage} from '@i18n/createI18n';
import {en} from '@i18n/locales/en';
import {es} from '@i18n/locales/es';
import {DE_DE, EN_US} from '../support/locales';

/** Returns each key with the sorted placeholders of its text. */
function listPlaceholders(
  node: object | string,
  key = '',
): [string, string[]][] {
  return typeof node === 'string'
    ? [[key, [...new Set(node.match(/\{\{.*?\}\}/g))].sort()]]
    : Object.entries(node).flatMap(([name, child]) =>
        listPlaceholders(child, `${key}.${name}`),
      );
}

it('has the same keys and placeholders in English and Spanish', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

it.each([
  [['es'], 'es'],
  [['ca', 'es', 'en'], 'es'],
  [['de'], 'en'],
])('chooses a language for the preferences %j', (languageCodes, expected) => {
  expect(getAppLanguage({...DE_DE, languageCodes})).toBe(expected);
});

it("keeps a person's text literal inside a message", () => {
  const subject = '<b>$t(common.save) {{price}} $&';
  expect(createI18n(EN_US).t('ledger.events.crypto_buy', {subject})).toBe(
    `Bought ${subject}`,
  );
});
