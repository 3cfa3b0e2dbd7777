import {searchZones} from './searchZones';

test.each([
  [' new york ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Europe/Madrid', 'Europe/Madrid'],
  ['buenos aires', 'America/Argentina/Buenos_Aires'],
  ['utc', 'UTC'],
])('%s finds only %s', (query, zone) => {
  expect(searchZones(query, [])).toEqual([zone]);
});

test('the given zones come first, once each, unless they are unknown', () => {
  expect(
    searchZones('', ['Asia/Tokyo', 'Mars/Olympus', 'Asia/Tokyo']).slice(0, 2),
  ).toEqual(['Asia/Tokyo', 'Africa/Abidjan']);
});

test('leaves out names whose sign is backwards', () => {
  expect(searchZones('gmt+5', [])).toEqual([]);
});
