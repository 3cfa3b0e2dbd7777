import {en} from './en';
import {es} from './es';

const placeholdersOf = texts =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{.+?}}|<\w+>/g))].sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          placeholdersOf(value),
        ]),
      );

test.each(Object.keys(en))(
  '%s has the same keys and placeholders in both languages',
  area => {
    expect(placeholdersOf(es[area])).toEqual(placeholdersOf(en[area]));
  },
);
