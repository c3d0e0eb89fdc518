/** Three bytes per pixel: red, green, blue. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle around its centre. `angle` is the direction of reading, in radians clockwise from the x axis. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

/** Adjacent words. A label and a value with a wide gap between them are two spans. */
export interface TextSpan {
  text: string;
  confidence: number;
  box: TextBox;
}

/** The spans of one row, left to right, in pixels of the deskewed image. */
export interface TextLine {
  text: string;
  spans: TextSpan[];
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognisedText {
  lines: TextLine[];
  width: number;
  height: number;
}
