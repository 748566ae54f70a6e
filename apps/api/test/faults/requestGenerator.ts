import { resolveSchema } from '../support/openApi.ts';

/** Most values are valid, so that a request with one fault gets past the other checks and reaches its service. */
const MALFORMED_PROBABILITY = 0.12;
const OMISSION_PROBABILITY = 0.4;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const TEXTS = [
  'Example',
  'ABC',
  '1',
  '',
  ' ',
  'a\0b',
  'ab\ud800',
  '%_\\',
  `'";--`,
  '🚴🚴🚴',
  '-1',
  '9'.repeat(12),
  '9'.repeat(30),
  '__proto__',
  'x'.repeat(3000),
];
const NUMBERS = [0, 1, 2, 3, 50, -1, 1.5, 2 ** 31, 2 ** 53 - 1];
const MALFORMED_VALUES = [
  ...TEXTS,
  ...NUMBERS,
  1e308,
  null,
  true,
  [],
  [[null]],
  {},
  { toString: 1 },
  UNKNOWN_ID,
];
const TEXTS_BY_FORMAT = {
  uuid: [UNKNOWN_ID],
  date: ['2030-07-20', '2030-02-30', '0000-01-01'],
  'date-time': [
    '2030-07-20T12:00:00Z',
    '2030-07-20T12:00:00+23:59',
    '1900-01-01T00:00:00Z',
    '0000-01-01T00:00:00Z',
  ],
};

/** `examples` gives realistic values, such as ids that exist, by field name; a path's `{id}` is named by its resource. */
export function createRequestGenerator(random, examples) {
  function generateObject({ properties = {}, required = [] }) {
    const fields = Object.entries(properties).filter(
      ([name]) => required.includes(name) || !random.isDrawn(OMISSION_PROBABILITY),
    );
    return Object.fromEntries(fields.map(([name, schema]) => [name, generateValue(schema, name)]));
  }

  function generateValue(schemaOrReference, name) {
    const schema = resolveSchema(schemaOrReference);
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return generateValue(random.pickItem(variants, 2), name);
    if (random.isDrawn(MALFORMED_PROBABILITY)) return random.pickItem(MALFORMED_VALUES);
    if (schema.enum) return random.pickItem(schema.enum);
    if (schema.type === 'object') return generateObject(schema);
    if (schema.type === 'array')
      return Array.from({ length: random.pickItem([0, 1, 3]) }, () => generateValue(schema.items, name));
    if (schema.type === 'boolean') return random.isDrawn(0.5);
    if (schema.type === 'null') return null;
    if (examples[name]) return random.pickItem(examples[name]);
    return (
      schema.const ??
      random.pickItem(schema.type === 'string' ? (TEXTS_BY_FORMAT[schema.format] ?? TEXTS) : NUMBERS, 2)
    );
  }

  function generateUrl({ path, parameters }) {
    let url = path;
    const query = new URLSearchParams();
    for (const { name, schema, required, in: location } of parameters) {
      const exampleName = name === 'id' ? path.match(/([\w-]+)\/{id}/)[1] : name;
      const value = generateValue(schema, exampleName);
      const text = (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
      if (location === 'path') url = url.replace(`{${name}}`, encodeURIComponent(text));
      else if (required || !random.isDrawn(OMISSION_PROBABILITY)) query.append(name, text);
    }
    return `${url}?${query}`;
  }

  return (operation) => ({
    url: generateUrl(operation),
    body: operation.bodySchema && JSON.stringify(generateValue(operation.bodySchema)),
  });
}
