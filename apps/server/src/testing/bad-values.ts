/** The part of JSON Schema that the API's description uses. */
export interface Schema {
  type?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  format?: string;
  pattern?: string;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

export interface Sources {
  /** From 0 up to 1, and seeded. */
  random(): number;
  /** A value that a field of this name may well accept, such as a real id. */
  likely(name: string, schema: Schema): unknown;
  /** Somebody else's record of the same kind. */
  foreignId(ownId: string): string;
}

const WRONG_TYPES = [null, true, -1, 'reef', [], {}];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\'"\\%_:*&|!(<b>{$1}', '__proto__', 'constructor', '🐙ß\u202e\r\n'];
const NUMBERS = [0, 0.5, 1e-320, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308];
const DAYS = ['0000-01-01', '0001-01-01', '1899-12-31', '2025-02-30', '2025-13-01', '9999-12-31', '+275760-09-13'];
const DAY = /^\d{4}-\d\d-\d\d/;
const UUID = /^[\da-f-]{36}$/;
const UNKNOWN_ID = '01890000-0000-7000-8000-000000000000';

const choicesOf = (schema: Schema): Schema[] => schema.anyOf ?? schema.oneOf ?? [schema];

/** A value that fits the schema. `fill` is the chance of each optional part being there. */
export function goodValue(sources: Sources, whole: Schema, name: string, fill: number): unknown {
  const pick = <Item>(items: Item[]): Item => items[Math.floor(sources.random() * items.length)] as Item;
  const choices = choicesOf(whole).filter((choice) => choice.type !== 'null');
  const isNullable = choices.length < choicesOf(whole).length;
  if (isNullable && sources.random() >= fill) return null;
  const schema = pick(choices) ?? {};
  if (schema.anyOf) return goodValue(sources, schema, name, fill);
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return pick(schema.enum);
  if (schema.type === 'array') {
    const length = schema.minItems || Number(sources.random() < fill);
    return Array.from({ length }, () => goodValue(sources, schema.items ?? {}, name, fill));
  }
  if (schema.type === 'object') {
    const given = Object.entries(schema.properties ?? {}).filter(
      ([key]) => schema.required?.includes(key) || sources.random() < fill,
    );
    return Object.fromEntries(given.map(([key, part]) => [key, goodValue(sources, part, key, fill)]));
  }
  if (schema.type === 'boolean') return sources.random() < 0.5;
  return sources.likely(name, schema);
}

function badTexts(sources: Sources, { maxLength = 10_000 }: Schema, good: string): string[] {
  if (UUID.test(good)) return [UNKNOWN_ID, good.toUpperCase(), 'a\0b', sources.foreignId(good)];
  if (DAY.test(good)) return [...DAYS.map((day) => good.replace(DAY, day)), good.replace(/T\d\d/, 'T24'), ''];
  // Text that does not repeat cannot be compressed to fit an index entry.
  const longest = Array.from({ length: maxLength }, () => String.fromCharCode(0x4e00 + sources.random() * 0x5000));
  return [...TEXTS, `${good}\0`, longest.join(''), 'a'.repeat(maxLength + 1)];
}

/** Copies of `good` that each have one part malformed, missing or at a boundary. */
export function* badValues(sources: Sources, whole: Schema, name: string, good: unknown): Iterable<unknown> {
  const schema = choicesOf(whole).find((choice) => choice.type !== 'null') ?? {};
  yield undefined;
  yield WRONG_TYPES[Math.floor(sources.random() * WRONG_TYPES.length)];
  const value = good ?? goodValue(sources, whole, name, 1);
  if (schema.enum) yield* [...schema.enum, 'constructor'];
  else if (typeof value === 'string') yield* badTexts(sources, schema, value);
  else if (typeof value === 'number') yield* [...NUMBERS, schema.minimum ?? -1, schema.maximum ?? 1e6];
  else if (Array.isArray(value)) {
    const item = value[0] ?? goodValue(sources, schema.items ?? {}, name, 1);
    yield* [[], [item, item], Array(Math.min(schema.maxItems ?? 100, 100)).fill(item)];
    for (const bad of badValues(sources, schema.items ?? {}, name, item)) yield [bad];
  } else if (typeof value === 'object' && value !== null) {
    const parts: Record<string, Schema> = Object.assign({}, ...choicesOf(whole).map((choice) => choice.properties));
    for (const key of Object.keys({ ...value, ...parts })) {
      const part = (value as Record<string, unknown>)[key];
      for (const bad of badValues(sources, parts[key] ?? {}, key, part)) yield { ...value, [key]: bad };
    }
  }
}
