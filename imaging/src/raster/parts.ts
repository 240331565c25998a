import type { Plane } from './plane';

/** Pixels that touch each other. */
interface Part {
  pixels: Int32Array;
  touchesEdge: boolean;
}

function marked(
  data: Float32Array,
  belongs: (value: number) => boolean,
): Uint8Array {
  const marks = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index++) {
    if (belongs(data[index]!)) marks[index] = 1;
  }
  return marks;
}

/** The separate parts that pass the test, largest first. */
export function findParts(
  { data, width }: Plane,
  belongs: (value: number) => boolean,
): Part[] {
  const open = marked(data, belongs);
  const queue = new Int32Array(data.length);
  let end = 0;
  const visit = (index: number): void => {
    if (!open[index]) return;
    open[index] = 0;
    queue[end++] = index;
  };

  const parts: Part[] = [];
  for (let seed = open.indexOf(1); seed >= 0; seed = open.indexOf(1, seed)) {
    const start = end;
    let touchesEdge = false;
    visit(seed);
    for (let next = start; next < end; next++) {
      const index = queue[next]!;
      const x = index % width;
      if (x > 0) visit(index - 1);
      if (x < width - 1) visit(index + 1);
      if (index >= width) visit(index - width);
      if (index + width < data.length) visit(index + width);
      touchesEdge ||=
        x === 0 ||
        x === width - 1 ||
        index < width ||
        index + width >= data.length;
    }
    parts.push({ pixels: queue.subarray(start, end), touchesEdge });
  }
  return parts.sort((one, other) => other.pixels.length - one.pixels.length);
}

export function fillPart(plane: Plane, { pixels }: Part, value: number): void {
  for (const index of pixels) plane.data[index] = value;
}

export function meanOfPart({ data }: Plane, { pixels }: Part): number {
  return pixels.reduce((sum, index) => sum + data[index]!, 0) / pixels.length;
}
