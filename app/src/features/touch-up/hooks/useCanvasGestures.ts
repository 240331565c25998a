import { useRef, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { MAX_STROKE_POINTS } from '@almirah/core/schemas';

import { type Spot, spotAt, type Viewport } from '../viewport';

interface Point {
  x: number;
  y: number;
}

interface Options {
  viewport: Viewport;
  zoom: number;
  /** What one finger does. Two fingers always zoom and move. */
  finger: 'draws' | 'moves' | 'rests';
  onDraw(trail: Spot[]): void;
  onHold(spot: Spot, under: Point, zoom: number): void;
}

/** A long scribble keeps its shape with fewer points. */
function thinned(trail: Spot[]): Spot[] {
  const step = Math.ceil(trail.length / (MAX_STROKE_POINTS - 1));
  return trail.filter((_, at) => at % step === 0 || at === trail.length - 1);
}

export function useCanvasGestures({
  viewport,
  zoom,
  finger,
  onDraw,
  onHold,
}: Options): {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Where the finger that is drawing now has been. */
  trail: Spot[];
} {
  const [trail, showTrail] = useState<Spot[]>([]);
  // Touches can come faster than renders, so the handlers keep their own copy.
  const touch = useRef({ trail, held: spotAt(viewport, 0, 0), zoom });

  const setTrail = (next: Spot[]): void => {
    touch.current.trail = next;
    showTrail(next);
  };
  const grab = ({ x, y }: Point): void => {
    touch.current.held = spotAt(viewport, x, y);
    touch.current.zoom = zoom;
  };

  const pan = usePanGesture({
    disableReanimated: true,
    enabled: finger !== 'rests',
    minDistance: 0,
    onBegin: point => {
      grab(point);
      if (finger === 'draws') setTrail([touch.current.held]);
    },
    onUpdate: point => {
      const { held, trail: drawn } = touch.current;
      if (point.numberOfPointers > 1) setTrail([]);
      else if (finger === 'moves') onHold(held, point, zoom);
      else if (drawn.length > 0)
        setTrail([...drawn, spotAt(viewport, point.x, point.y)]);
    },
    // The system took the finger away. A tap never gets here, and stays a dab.
    onDeactivate: ({ canceled }) => {
      if (canceled) setTrail([]);
    },
    onFinalize: () => {
      if (touch.current.trail.length > 0) onDraw(thinned(touch.current.trail));
      setTrail([]);
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    enabled: finger !== 'rests',
    onActivate: ({ focalX: x, focalY: y }) => {
      setTrail([]);
      grab({ x, y });
    },
    onUpdate: ({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      if (numberOfPointers < 2) return;
      onHold(touch.current.held, { x, y }, touch.current.zoom * scale);
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch), trail };
}
