import fc from 'fast-check';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const junk = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    '\0',
    '\ud800',
    'a'.repeat(5000),
    NO_SUCH_ID,
    '2023-02-30',
    '1e400',
    'NaN',
    -1,
    0.5,
    2 ** 31,
    1e308,
    true,
    [],
    [null],
    {},
    { length: 1e9 },
    { toString: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A value with one of its parts, at any depth, replaced by junk. */
const spoiled = value =>
  value && typeof value === 'object' && Object.keys(value).length > 0
    ? fc
        .constantFrom(...Object.keys(value))
        .chain(key =>
          fc
            .oneof(junk, spoiled(value[key]))
            .map(part => Object.assign(structuredClone(value), { [key]: part })),
        )
    : junk;

/** A file that is cut short, or has some of its bytes overwritten. */
export const damaged = bytes =>
  fc
    .tuple(
      fc.noBias(fc.integer({ min: 1, max: bytes.length - 1 })),
      fc.option(fc.uint8Array({ minLength: 1 }), { freq: 3 }),
    )
    .map(([at, noise]) =>
      Buffer.concat([
        bytes.subarray(0, at),
        ...(noise ? [noise, bytes.subarray(at + noise.length)] : []),
      ]),
    );

const HEADERS = [
  { Authorization: 'Bearer' },
  { Authorization: `Bearer ${'é'.repeat(4000)}` },
  { 'X-Membership-Id': "' OR 1=1" },
  { 'X-Membership-Id': NO_SUCH_ID },
  { 'Accept-Language': ';q=,*;q=x,__proto__' },
  { 'Accept-Language': 'fr-CA' },
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=ebcdic' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Encoding': 'gzip' },
];
const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"a"',
  '{"__proto__":{"id":1}}',
  '{"id":1e999}',
  `{"id":${'['.repeat(50000)}${']'.repeat(50000)}}`,
];
const PATH_IDS = [NO_SUCH_ID, 'null', '%00', '%E0%A4%A', '..%2F', 'a'.repeat(5000)];
const CURSORS = ['a', '1', '-1e400', 'infinity', '2024-02-29', '\0'].flatMap(key =>
  [1, 2, 3, 4].map(length =>
    Buffer.from(JSON.stringify(Array(length).fill(key))).toString('base64url'),
  ),
);
const FILE_NAMES = ['', '.', '../../a.csv', 'a.xlsx', '\0.csv', `${'語'.repeat(2000)}.csv`];

const withFields = (schema, working) => ({
  ...Object.fromEntries(Object.keys(schema.shape ?? {}).map(field => [field, undefined])),
  ...working,
});

/** Generators of changes to a route's working request, one for each part that the request has. */
export const spoilersOf = (route, { pathname, query, body, file }) =>
  [
    fc.record({ headers: fc.constantFrom(...HEADERS) }),
    UUID.test(pathname) &&
      fc.record({ pathname: fc.constantFrom(...PATH_IDS.map(id => pathname.replace(UUID, id))) }),
    route.query && fc.record({ query: spoiled(withFields(route.query, query)) }),
    route.query?.shape.cursor &&
      fc.constantFrom(...CURSORS).map(cursor => ({ query: { ...query, cursor } })),
    route.body && fc.record({ body: spoiled(withFields(route.body, body)) }),
    (route.body ?? route.upload) && fc.record({ rawBody: fc.constantFrom(...RAW_BODIES) }),
    file && fc.record({ file: damaged(file) }),
    file && fc.record({ fileName: fc.constantFrom(...FILE_NAMES) }),
  ].filter(Boolean);
