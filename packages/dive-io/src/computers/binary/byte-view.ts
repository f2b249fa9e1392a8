import { ComputerError } from '../computer-error.ts';

/** Reads numbers in one byte order. A read outside the bytes fails as damage, so no parser checks bounds itself. */
export class ByteView {
  readonly bytes: Uint8Array;
  readonly length: number;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;

  constructor(bytes: Uint8Array, isLittleEndian: boolean) {
    this.bytes = bytes;
    this.length = bytes.length;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.isLittleEndian = isLittleEndian;
  }

  u8(offset: number): number {
    return this.view.getUint8(this.within(offset, 1));
  }

  i8(offset: number): number {
    return this.view.getInt8(this.within(offset, 1));
  }

  u16(offset: number): number {
    return this.view.getUint16(this.within(offset, 2), this.isLittleEndian);
  }

  i16(offset: number): number {
    return this.view.getInt16(this.within(offset, 2), this.isLittleEndian);
  }

  u24(offset: number): number {
    return this.isLittleEndian
      ? this.u16(offset) + this.u8(offset + 2) * 0x10000
      : this.u16(offset) * 0x100 + this.u8(offset + 2);
  }

  u32(offset: number): number {
    return this.view.getUint32(this.within(offset, 4), this.isLittleEndian);
  }

  i32(offset: number): number {
    return this.view.getInt32(this.within(offset, 4), this.isLittleEndian);
  }

  f32(offset: number): number {
    return this.view.getFloat32(this.within(offset, 4), this.isLittleEndian);
  }

  /** Without a size, the rest. */
  slice(offset: number, size: number = this.length - offset): ByteView {
    return new ByteView(this.bytes.subarray(this.within(offset, size), offset + size), this.isLittleEndian);
  }

  /** Every whole row of that size. */
  rows(size: number): ByteView[] {
    return Array.from({ length: Math.floor(this.length / size) }, (_, index) => this.slice(index * size, size));
  }

  /** Text up to the first zero byte. */
  text(offset = 0, size: number = this.length - offset): string {
    const { bytes } = this.slice(offset, size);
    const end = bytes.indexOf(0);
    return new TextDecoder().decode(end < 0 ? bytes : bytes.subarray(0, end));
  }

  isAll(byte: number): boolean {
    return this.bytes.every((value) => value === byte);
  }

  startsWith(prefix: ArrayLike<number>): boolean {
    return prefix.length <= this.length && Array.from(prefix).every((byte, index) => byte === this.bytes[index]);
  }

  private within(offset: number, size: number): number {
    if (offset < 0 || size < 0 || offset + size > this.length) throw new ComputerError('damaged', 'it ends too early');
    return offset;
  }
}

export const littleEndian = (bytes: Uint8Array): ByteView => new ByteView(bytes, true);
export const bigEndian = (bytes: Uint8Array): ByteView => new ByteView(bytes, false);
