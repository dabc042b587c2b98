import { aQuestion } from '../../support/samples';

const WORDS = [
  ...aQuestion().body.split('，'),
  ...'按金 押金 deposit 薪俸稅 八达通 ＭＰＦ 𨋢 renting $8,000 9123 4567'.split(
    ' ',
  ),
];
const ODD_TEXT = [
  ...['', ' ', '\0', '\ud83d', '\u200b\u3164', '\u202e', '\r\n', '\u2028'],
  ...['%', '%00', '_', '\\', "'", '"', '{,}', '& | ! :* (', '<b>', '{{x}}'],
  ...['$1', '$&', '[a](', '.*+?[', 'null', '-1', '1e400', '0x10', '１２３'],
  ...['👨‍👩‍👧‍👦', 'ﷺ', 'İß', `e${'\u0301'.repeat(40)}`, 'constructor', '__proto__'],
];
const ODD_VALUES = [
  ...[null, undefined, true, [], {}, [null], [[]], { length: 1e9 }],
  ...[
    0,
    -1,
    0.5,
    101,
    2 ** 31,
    2 ** 53,
    -1e308,
    '9'.repeat(15),
    '9'.repeat(30),
  ],
  JSON.parse('{"__proto__":{"role":"admin"},"toString":1}'),
  JSON.parse('['.repeat(200) + ']'.repeat(200)),
];
const BY_NAME = {
  email: dice => `person${dice.below(50)}@example.com`,
  phone: dice => `9123 ${1000 + dice.below(50)}`,
  code: dice => String(100_000 + dice.below(900_000)),
  cursor: dice => String(dice.below(10 ** (1 + dice.below(9)))),
  url: dice => `https://example.com/${dice.below(50)}`,
};

/**
 * Makes values for a JSON Schema. Most fit it, so that they get past validation, and
 * `oddness` percent of the parts are something else. `idFor` gives an id for a field.
 */
export function createInventor(dice, oddness: number, idFor) {
  function text(min: number, max: number) {
    const length = dice.percent(85)
      ? min + dice.below(Math.min(max - min, 60) + 1)
      : dice.oneOf([min, max, max + 1]);
    const source = dice.percent(5) ? [dice.oneOf(ODD_TEXT) || 'a'] : WORDS;
    const phrase = Array.from({ length: 12 }, () =>
      dice.oneOf(dice.percent(oddness) ? ODD_TEXT : source),
    ).join(dice.oneOf(['', ' ']));
    return ''.padEnd(length, phrase || 'a');
  }

  function string(schema, name, parent) {
    if (/^(uuid|guid)$/.test(schema.format)) {
      return idFor(name, parent);
    }
    if (schema.format?.startsWith('date')) {
      const year = dice.oneOf(['2026', '2026', '0000', '9999']);
      return `${year}-02-28${schema.format === 'date' ? '' : 'T00:00:00Z'}`;
    }
    const [, min = schema.minLength ?? 0, max = schema.maxLength ?? 40] =
      schema.description?.match(/^(\d+) to (\d+) characters/) ?? [];
    return BY_NAME[name]?.(dice) ?? text(Number(min), Number(max));
  }

  function object({ properties = {}, required = [] }, name) {
    const made = {};
    for (const [key, schema] of Object.entries(properties)) {
      if (required.includes(key) || dice.percent(40)) {
        made[key] = invent(schema, key, { ...made, within: name });
      }
    }
    return made;
  }

  function invent(schema, name = '', parent = {}) {
    if (dice.percent(oddness)) {
      return dice.oneOf(dice.oneOf([ODD_VALUES, ODD_TEXT]));
    }
    const { anyOf, minimum = 0, maximum = 100, maxItems = 3 } = schema;
    if (anyOf) {
      return invent(dice.oneOf(anyOf), name, parent);
    }
    if (schema.enum) {
      return dice.oneOf(schema.enum);
    }
    switch (dice.oneOf([schema.type].flat())) {
      case 'object':
        return object(schema, name);
      case 'array':
        return Array.from(
          { length: dice.oneOf([0, 0, 0, 1, 1, 2, maxItems, maxItems + 1]) },
          () => invent(schema.items, name),
        );
      case 'string':
        return string(schema, name, parent);
      case 'integer':
      case 'number':
        return dice.oneOf([Math.max(minimum, 0), 1, 2, maximum]);
      case 'boolean':
        return dice.percent(50);
      default:
        return null;
    }
  }

  return invent;
}

/** Cut short, or with one byte changed. */
export function damage(dice, bytes: Buffer) {
  const place = dice.below(bytes.length);
  return dice.percent(50)
    ? bytes.subarray(0, place)
    : Buffer.from(bytes).fill(dice.below(256), place, place + 1);
}
