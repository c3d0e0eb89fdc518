export { parseNameplate } from './nameplate';
export type { RecognisedText, TextBox, TextLine, TextSpan } from './ocr.types';
export { readNameplate } from './read-nameplate';
export { recogniseText, UnreadableImageError } from './recognise-text';
