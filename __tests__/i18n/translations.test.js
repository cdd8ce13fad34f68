import {createI18n} from '../../src/i18n/createI18n';
import {en} from '../../src/i18n/en';
import {es} from '../../src/i18n/es';

/** Maps each dotted key of `resource` to the sorted placeholders of its text. */
function getPlaceholdersByKey(resource, prefix = '') {
  const placeholdersByKey = {};
  for (const [name, value] of Object.entries(resource)) {
    const key = prefix + name;
    if (typeof value === 'string') {
      placeholdersByKey[key] = (value.match(/{{.+?}}/g) ?? []).sort();
    } else {
      Object.assign(placeholdersByKey, getPlaceholdersByKey(value, `${key}.`));
    }
  }
  return placeholdersByKey;
}

test('Spanish has every English key, with the same placeholders', () => {
  expect(getPlaceholdersByKey(es)).toMatchObject(getPlaceholdersByKey(en));
});

test.each([
  ['en-US', 1, '1 day'],
  ['en-US', 2500, '2,500 days'],
  ['es-MX', 1, '1 día'],
  ['es-ES', 2, '2 días'],
  ['de-DE', 2500, '2.500 days'],
])('%s formats a count of %i as "%s"', (languageTag, count, expected) => {
  expect(createI18n({languageTag}).t('counts.days', {count})).toBe(expected);
});
