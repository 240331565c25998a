import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Placement } from '@almirah/core/schemas';
import { type Frame, SIZE_LIMITS } from '@almirah/core/wardrobe/collage';

interface Options {
  /** Back to front, with frames measured from the canvas's corner. */
  targets: { placement: Placement; frame: Frame }[];
  selected: Placement | undefined;
  canvasSide: number;
  onPlace: (placement: Placement) => void;
}

interface BoardGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Where the held piece is, until the fingers lift and React has caught up. */
  held: SharedValue<Placement | null>;
  isHolding: boolean;
}

/** Points: less than a scroll view waits for, so that the canvas wins. */
const DRAG_SLOP = 4;
const DEGREES_PER_RADIAN = 180 / Math.PI;

function covers(
  { left, top, width, height, turn }: Frame,
  x: number,
  y: number,
): boolean {
  'worklet';
  const across = x - left - width / 2;
  const down = y - top - height / 2;
  const cos = Math.cos(turn / DEGREES_PER_RADIAN);
  const sin = Math.sin(turn / DEGREES_PER_RADIAN);
  return (
    Math.abs(across * cos + down * sin) <= width / 2 &&
    Math.abs(down * cos - across * sin) <= height / 2
  );
}

/**
 * The whole canvas listens, not each piece: two fingers do not fit on a watch.
 * The first finger picks the piece. On bare canvas, it is the selected one.
 */
export function useBoardGestures({
  targets,
  selected,
  canvasSide,
  onPlace,
}: Options): BoardGestures {
  const picked = useSharedValue<Placement | null>(null);
  const held = useSharedValue<Placement | null>(null);
  const hasMoved = useSharedValue(false);
  const [isHolding, setHolding] = useState(false);

  useAnimatedReaction(
    () => held.get() !== null,
    (now, before) => {
      if (now !== Boolean(before)) scheduleOnRN(setHolding, now);
    },
  );
  useEffect(() => held.set(null), [targets, held]);

  const adjust = (change: (from: Placement) => Partial<Placement>): void => {
    'worklet';
    const from = picked.get();
    if (!from) return;
    const next = { ...from, ...change(from) };
    picked.set(next);
    held.set(next);
    hasMoved.set(true);
  };

  const pan = usePanGesture({
    minDistance: DRAG_SLOP,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      const touched = targets.filter(({ frame }) => covers(frame, x, y));
      const chosen =
        touched.find(({ frame }) => frame.itemId === selected?.itemId) ??
        touched.pop();
      picked.set(chosen?.placement ?? selected ?? null);
    },
    onUpdate: ({ changeX, changeY }) =>
      adjust(({ x, y }) => ({
        x: clamp(x + changeX / canvasSide, 0, 1),
        y: clamp(y + changeY / canvasSide, 0, 1),
      })),
    // A pan outlasts a pinch or a turn: it ends when the last finger lifts.
    onFinalize: () => {
      const placement = picked.get();
      if (placement && hasMoved.get()) scheduleOnRN(onPlace, placement);
      picked.set(null);
      hasMoved.set(false);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) =>
      adjust(({ size }) => ({
        size: clamp(size * scaleChange, SIZE_LIMITS.least, SIZE_LIMITS.most),
      })),
  });
  const rotation = useRotationGesture({
    onUpdate: ({ rotationChange }) =>
      adjust(({ turn }) => ({
        turn: turn + rotationChange * DEGREES_PER_RADIAN,
      })),
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, rotation),
    held,
    isHolding,
  };
}
