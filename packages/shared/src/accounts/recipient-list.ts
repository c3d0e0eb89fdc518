import { emailSchema, MAX_NAME_LENGTH } from './accounts.schema';

export interface Recipient {
  email: string;
  /** Empty when the list gives only an address. */
  name: string;
}

export interface RecipientList {
  recipients: Recipient[];
  /** Fragments of the input that contain no valid address. */
  invalidEntries: string[];
}

// Captures each whitespace- or punctuation-delimited token that contains an @.
const ADDRESS_PATTERN = /([^\s<>(),:"]+@[^\s<>(),:"]*)/;
const HEADER_ROW_PATTERN = /\be-?mail\b/i;

function cleanName(text: string): string {
  return text
    .replace(/mailto:|[<>()"]/gi, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '')
    .slice(0, MAX_NAME_LENGTH);
}

/** With one address, all other text is its name. With several, each takes the text that precedes it. */
function parseEntry(entry: string): Recipient[] {
  const fragments = entry.split(ADDRESS_PATTERN);
  const addresses = fragments.filter((_, index) => index % 2 === 1);
  const texts = fragments.filter((_, index) => index % 2 === 0);
  return addresses.map((email, index) => ({
    email,
    name: cleanName(addresses.length === 1 ? texts.join(' ') : (texts[index] ?? '')),
  }));
}

/** Parses addresses pasted from a mail client or a spreadsheet. A repeated address counts once. */
export function parseRecipientList(text: string): RecipientList {
  const entries = text
    .replace(/\p{Cf}/gu, '')
    .replaceAll('،', ',')
    .split(/[\r\n;؛]+/)
    .filter((entry) => cleanName(entry) !== '');
  const recipientsByEmail = new Map<string, Recipient>();
  const invalidEntries: string[] = [];

  entries.forEach((entry, index) => {
    const candidates = parseEntry(entry);
    const isHeaderRow = index === 0 && HEADER_ROW_PATTERN.test(entry);
    if (candidates.length === 0 && !isHeaderRow) invalidEntries.push(entry.trim());

    for (const candidate of candidates) {
      const { data: email } = emailSchema.safeParse(candidate.email);
      if (!email) invalidEntries.push(candidate.email);
      else if (!recipientsByEmail.has(email)) recipientsByEmail.set(email, { email, name: candidate.name });
    }
  });
  return { recipients: [...recipientsByEmail.values()], invalidEntries };
}
