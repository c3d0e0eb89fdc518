/** The number, letter or bullet that starts a list item. */
export interface ListMarker {
  /** Equal for the items of one list: `n.`, `n)`, `step`, `4.n`, `bullet`. */
  style: string;
  /** Null for a bullet. */
  number: number | null;
  /** How the text refers to the item, as in "go to step 4.2". */
  label: string;
  /** False where a heading or a quantity could look the same. */
  isUnambiguous: boolean;
  rest: string;
}

const STYLES = [
  { style: 'step', isUnambiguous: true, pattern: /^step\s*(\d{1,3})\s*[.:)–—-]?\s*(?=\p{L})/iu },
  { style: 'n.', isUnambiguous: true, pattern: /^(\d{1,3})\s?\.(?:\s+(?=\S)|(?=\p{L}))/u },
  { style: 'n)', isUnambiguous: true, pattern: /^\(?(\d{1,3})\)\s*(?=[\p{L}\d])/u },
  {
    style: 'n',
    isUnambiguous: false,
    pattern: /^((?:\d{1,2}\.)*\d{1,3})[.:]?\s+(?:[–—-]\s+)?(?=\p{Lu}\p{L}{2}|(?:If|Do|Go)\b)/u,
  },
  { style: 'letter', isUnambiguous: true, pattern: /^\(?([a-zA-Z])[.)]\s+(?=\p{Lu})/u },
  { style: 'bullet', isUnambiguous: true, pattern: /^(?:[•●▪■◦►☐]\s*|[*–-]\s+)()(?=\p{L})/u },
];

/** "Step 05" and "step 5" are the same step, as are "step B" and "step b". */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/^0+(?=\d)/, '');
}

export function parseListMarker(line: string): ListMarker | null {
  const text = line.trim();
  for (const { style, isUnambiguous, pattern } of STYLES) {
    const [prefix, label = ''] = pattern.exec(text) ?? [];
    // A line that starts with a lower-case "step 6" is the end of a wrapped "go to step 6".
    if (!prefix || prefix.startsWith('step')) continue;
    const section = label.slice(0, label.lastIndexOf('.') + 1);
    const number = style === 'letter' ? parseInt(label, 36) - 9 : Number(label.slice(section.length));
    return {
      style: section + style,
      number: label ? number : null,
      label: normalizeLabel(label),
      isUnambiguous,
      rest: text.slice(prefix.length),
    };
  }
  return null;
}

const SIGNAL_WORDS = 'WARNING|CAUTION|DANGER|NOTICE|IMPORTANT|ATTENTION';
const UPPERCASE_SIGNAL = new RegExp(`^\\P{L}{0,3}(?:${SIGNAL_WORDS})\\b`, 'u');
const PUNCTUATED_SIGNAL = new RegExp(`^\\P{L}{0,3}(?:${SIGNAL_WORDS})\\s*(?:[:!–—-]|$)`, 'iu');

export function isWarning(text: string): boolean {
  return !/^\d/.test(text) && (UPPERCASE_SIGNAL.test(text) || PUNCTUATED_SIGNAL.test(text));
}
