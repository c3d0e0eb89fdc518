export { renderDocxFigures } from './docx-figures';
export { overlaySvg } from './images';
export { readDocument } from './read-document';
export { renderExcerpts } from './render-excerpts';
export { renderPages } from './render-pages';
