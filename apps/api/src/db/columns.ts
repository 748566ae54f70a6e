import { customType, timestamp } from 'drizzle-orm/pg-core';

export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** 32-bit integers stored as little-endian bytes, which neither side has to format or parse. */
export const int32Array = customType<{ data: Int32Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (values) => Buffer.from(values.buffer, values.byteOffset, values.byteLength),
  // The copy aligns the bytes: a pooled Buffer can start at any offset.
  fromDriver: (bytes) => new Int32Array(new Uint8Array(bytes).buffer),
});
