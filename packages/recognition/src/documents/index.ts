export { overlaySvg } from './overlay-svg';
export { readDocument } from './read-document';
export { renderPages } from './render-pages';
