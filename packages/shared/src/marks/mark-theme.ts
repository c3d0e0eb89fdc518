import type { MarkColor } from './shape';

// Marks look the same in every app theme, in exported photos and in frames rendered by the server.
const BLACK = '#000000';
const WHITE = '#ffffff';

/** `labelText` on `labelFill` has a contrast ratio of at least 4.5. */
export const MARK_PALETTE: Record<MarkColor, { stroke: string; labelFill: string; labelText: string }> = {
  red: { stroke: '#f5222d', labelFill: '#cf1322', labelText: WHITE },
  amber: { stroke: '#faad14', labelFill: '#faad14', labelText: BLACK },
  green: { stroke: '#52c41a', labelFill: '#52c41a', labelText: BLACK },
  blue: { stroke: '#1677ff', labelFill: '#0958d9', labelText: WHITE },
  purple: { stroke: '#722ed1', labelFill: '#722ed1', labelText: WHITE },
  teal: { stroke: '#13c2c2', labelFill: '#13c2c2', labelText: BLACK },
};

export const BOARD_BACKGROUND_COLOR = WHITE;
