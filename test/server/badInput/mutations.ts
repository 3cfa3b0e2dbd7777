import fc from 'fast-check';

export const LAST_INSTANT = Date.UTC(2200, 0, 1);

const wrongTypes = [undefined, null, true, [], {}, [[]], {length: 1}];
const numbers = [
  -1,
  0,
  0.25,
  0.001,
  365,
  2 ** 31,
  LAST_INSTANT,
  2 ** 53,
  1e308,
];
const strings = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  '__proto__',
  'NULL',
  'ZZ',
  '999999999999999.a',
  `'";\\`,
  '{{name}} $t(a)',
  '💊'.repeat(20),
  'x'.repeat(5_000),
];
const datesAndTimes = [
  '0000-00-00',
  '1900-01-01',
  '2027-02-30',
  '2199-12-31',
  '9999-12-31',
  '24:00',
  'Pacific/Kiritimati',
];
const generatedValues = fc.sample(
  fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}),
  {seed: 1, numRuns: 10},
);

export const badValues = [
  ...wrongTypes,
  ...numbers,
  ...strings,
  ...datesAndTimes,
  ...generatedValues,
];

/** Lists the key path of every value nested in `value`. */
export const listPaths = (value, parentPath = []) => {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [path, ...listPaths(child, path)];
  });
};

/** Returns a copy of `original` with `value` at `path`. */
export const replaceAtPath = (original, path, value) => {
  if (path.length === 0) {
    return value;
  }
  const [key, ...childPath] = path;
  const copy = Array.isArray(original) ? [...original] : {...original};
  copy[key] = replaceAtPath(original[key], childPath, value);
  return copy;
};

const setHeader = (name, value) => request => ({
  ...request,
  headers: {...request.headers, [name]: value},
});

const setPayload = payload => request =>
  setHeader('content-type', 'application/json')({...request, payload});

const appendQuery = queryString => request => ({
  ...request,
  url: `${request.url}?${queryString}`,
});

const repeatQueryParameters = request => ({
  ...request,
  query: Object.fromEntries(
    Object.entries(request.query).map(([key, value]) => [key, [value, value]]),
  ),
});

/** Each takes the `inject` options of a valid request and returns malformed ones. */
export const httpMutations = {
  'text content type': setHeader('content-type', 'text/plain'),
  'form content type': setHeader(
    'content-type',
    'application/x-www-form-urlencoded',
  ),
  'multipart content type': setHeader('content-type', 'multipart/form-data'),
  'malformed content type': setHeader('content-type', ';;/'),
  'UTF-16 charset': setHeader(
    'content-type',
    'application/json; charset=utf-16',
  ),
  'false content encoding': setHeader('content-encoding', 'gzip'),
  'false content length': setHeader('content-length', '3'),
  'malformed bearer token': setHeader(
    'authorization',
    `Bearer ${'ÿ'.repeat(8_000)}`,
  ),
  'malformed forwarded address': setHeader('x-forwarded-for', '::::%, ÿ'),
  'malformed query': appendQuery('%zz=%00&__proto__[a]=%ed%a0%80'),
  'repeated query parameters': repeatQueryParameters,
  'empty body': setPayload(''),
  'truncated JSON': setPayload('{"a":'),
  'invalid UTF-8': setPayload(Buffer.from([0x22, 0xff, 0xc0, 0x22])),
  'infinite number': setPayload('{"sentAt":1e999,"stockQty":1e999}'),
  'prototype key': setPayload('{"__proto__":{"a":1}}'),
  'deep nesting': setPayload('['.repeat(30_000) + ']'.repeat(30_000)),
  'oversized body': setPayload(`"${'x'.repeat(1_000_000)}"`),
};
