export { CanvasGestures as GestureLayer } from './CanvasGestures';
