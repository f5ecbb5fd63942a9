import pg from "pg";

const HEADER_BYTES = 20;
const NULL_LENGTH = -1;

/**
 * Numbers and nulls as a `float8[]` parameter in PostgreSQL's binary form. As text,
 * each number would be printed here and parsed there.
 */
export function float8Array(values) {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + values.length * 12);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  // Dimensions, may hold nulls, element type, length, first index.
  [1, 1, pg.types.builtins.FLOAT8, values.length, 1].forEach((word, index) =>
    view.setInt32(index * 4, word),
  );
  let end = HEADER_BYTES;
  for (const value of values) {
    if (value === null) {
      view.setInt32(end, NULL_LENGTH);
      end += 4;
    } else {
      view.setInt32(end, 8);
      view.setFloat64(end + 4, value);
      end += 12;
    }
  }
  return bytes.subarray(0, end);
}
