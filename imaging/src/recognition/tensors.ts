// How published tensors are stored. training/recognition/weights.py points the
// graph at the same layout.

/** Rows and columns for a matrix, which is kept in 8 bits; else just a count. */
export type Shape = number[];

const FLOAT = Float32Array.BYTES_PER_ELEMENT;
/** Half a byte's range, so that AVX2's 16-bit sums of two cannot overflow. */
const LARGEST = 64;

export function publishedBytes([rows = 0, columns = 1]: Shape): number {
  return rows * columns * FLOAT;
}

export function storedBytes([rows = 0, columns = 0]: Shape): number {
  return rows * (FLOAT + columns);
}

function largestSize(values: Float32Array): number {
  let largest = 0;
  for (let at = 0; at < values.length; at++) {
    const size = Math.abs(values[at]!);
    if (size > largest) largest = size;
  }
  return largest;
}

/** A matrix becomes a scale for each row, then its transpose in bytes. */
export function store(
  published: ArrayBuffer,
  offset: number,
  shape: Shape,
): Uint8Array {
  const [rows = 0, columns] = shape;
  if (!columns) return new Uint8Array(published, offset, rows * FLOAT);

  const values = new Float32Array(published, offset, rows * columns);
  const stored = new Uint8Array(storedBytes(shape));
  const scales = new Float32Array(stored.buffer, 0, rows);
  const matrix = new Int8Array(stored.buffer, scales.byteLength);
  for (let row = 0; row < rows; row++) {
    const line = values.subarray(row * columns, (row + 1) * columns);
    const scale = largestSize(line) / LARGEST;
    scales[row] = scale;
    for (let column = 0; column < columns; column++) {
      matrix[column * rows + row] = Math.round(line[column]! / scale);
    }
  }
  return stored;
}
