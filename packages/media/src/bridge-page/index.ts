export { serveSession } from './serve-session';
