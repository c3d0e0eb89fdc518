import type { MarkColor, ShapeKind } from '@nearhand/shared/marks';
import { useMemo, useState } from 'react';

export type Tool = ShapeKind | 'pointer' | 'pan';

export interface ToolSelection {
  tool: Tool;
  color: MarkColor;
  setTool: (tool: Tool) => void;
  setColor: (color: MarkColor) => void;
}

export function useToolSelection(initialTool: Tool): ToolSelection {
  const [tool, setTool] = useState(initialTool);
  const [color, setColor] = useState<MarkColor>('red');
  return useMemo(() => ({ tool, color, setTool, setColor }), [tool, color]);
}
