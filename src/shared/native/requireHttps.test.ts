import {requireHttps} from './requireHttps';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://example.com:8443/dosewren/ ', 'https://example.com:8443/dosewren'],
])('accepts %j', (typed, address) => {
  expect(requireHttps(typed)).toBe(address);
});

test.each([
  undefined,
  '',
  'http://api.example.com',
  'http://localhost:3000',
  'api.example.com',
  'https://',
  'https://user:secret@example.com',
  'https://example.com?a=1',
])('refuses %j, naming the setting', typed => {
  expect(() => requireHttps(typed)).toThrow('API_URL must be');
});
