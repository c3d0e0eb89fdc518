/** A word or a sentence of a transcript, with its time range. */
export interface TimedText {
  startSec: number;
  endSec: number;
  text: string;
}
