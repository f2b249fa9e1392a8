import { type ByteView, textBytes, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';

const SIGNATURE = [...textBytes('SBEM'), ...zeros(4)];
const DEFINITION_ID = 0;
const LONG_FORM = 0xff;
const TAG_LENGTH = 5;

type ReadValue = (value: ByteView) => number | string;

/** By the first word of a format. Text has no size of its own. */
const FORMATS = new Map<string, { size?: number; read: ReadValue }>([
  ['bool', { size: 1, read: (value) => value.u8(0) }],
  ['enum', { size: 1, read: (value) => value.u8(0) }],
  ['int8', { size: 1, read: (value) => value.i8(0) }],
  ['uint8', { size: 1, read: (value) => value.u8(0) }],
  ['int16', { size: 2, read: (value) => value.i16(0) }],
  ['uint16', { size: 2, read: (value) => value.u16(0) }],
  ['duint16', { size: 2, read: (value) => value.u16(0) }],
  ['int32', { size: 4, read: (value) => value.i32(0) }],
  ['uint32', { size: 4, read: (value) => value.u32(0) }],
  ['float32', { size: 4, read: (value) => value.f32(0) }],
  ['utf8', { read: (value) => value.text() }],
]);

interface Field {
  /** With dots for the `+` that marks a new element of a list. */
  path: string;
  size: number | undefined;
  read: ReadValue;
}

/**
 * Reads Suunto's self-describing format, and hands over each value with its path. An enumeration gives its name.
 * Ids differ between firmware versions, which is why callers see only paths.
 */
export function readSbem(file: ByteView, onValue: (path: string, value: number | string) => void): void {
  ensure(file.startsWith(SIGNATURE), 'damaged', 'it is not a Suunto dive');
  const fields = new Map<number, Field>();
  const groups = new Map<number, number[]>();
  let offset = SIGNATURE.length;

  function readShortOrLong(longBytes: 2 | 4): number {
    const short = file.u8(offset++);
    if (short !== LONG_FORM) return short;
    offset += longBytes;
    return longBytes === 2 ? file.u16(offset - 2) : file.u32(offset - 4);
  }

  function define(id: number, text: string): void {
    const tags = new Map(text.split('\n').map((line) => [line.slice(0, TAG_LENGTH), line.slice(TAG_LENGTH)]));
    const members = tags.get('<GRP>');
    const field = toField(tags.get('<PTH>'), tags.get('<FRM>'));
    if (members) groups.set(id, members.split(',').map(Number));
    else if (field) fields.set(id, field);
  }

  function readMembers(ids: number[], value: ByteView): void {
    let position = 0;
    for (const id of ids) {
      const field = fields.get(id);
      // Past a member of unknown size, the others cannot be found.
      if (!field || position >= value.length) return;
      const member = value.slice(position, field.size);
      onValue(field.path, field.read(member));
      position += member.length;
    }
  }

  while (offset < file.length) {
    const id = readShortOrLong(2);
    const length = readShortOrLong(4);
    const value = file.slice(offset, length);
    offset += length;
    if (id === DEFINITION_ID) define(value.u16(0), value.text(2));
    else readMembers(groups.get(id) ?? [id], value);
  }
}

function toField(path: string | undefined, formatText = ''): Field | undefined {
  const [type = '', ...options] = formatText.split(/[:,]/);
  const format = FORMATS.get(type);
  if (!path || !format) return undefined;
  const names = new Map(options.map((option) => option.split('=')).map(([key, name]) => [Number(key), name]));
  const read: ReadValue = type === 'enum' ? (value) => names.get(value.u8(0)) ?? '' : format.read;
  return { path: path.replaceAll('+', '.'), size: format.size, read };
}
