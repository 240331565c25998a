import type { IconName } from '../../components';

export type Tool = 'erase' | 'keep' | 'box' | 'turn';

export const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'erase', label: 'Erase', icon: 'eraser' },
  { tool: 'keep', label: 'Keep', icon: 'brush' },
  { tool: 'box', label: 'Box', icon: 'selection-drag' },
  { tool: 'turn', label: 'Turn', icon: 'rotate-right' },
];

export const HINTS: Record<Tool, string> = {
  erase: 'Brush over what should go.',
  keep: 'Brush over what is missing.',
  box: 'Drag a box around the one thing to cut out.',
  turn: 'Turn it until it stands upright.',
};

/** Radii in points on screen, so zooming in makes each brush finer. */
export const BRUSH_RADII = { small: 6, medium: 14, large: 28 };
export type BrushSize = keyof typeof BRUSH_RADII;
