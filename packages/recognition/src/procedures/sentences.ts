export function toWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Verbs that are seldom anything else at the start of a sentence. */
const PLAIN_VERBS =
  toWordSet(`add adjust align allow apply assemble attach bleed bring calibrate carry clean close compare confirm
  connect depressurise depressurize detach disassemble discard disconnect dismantle dispose energise energize ensure
  enter examine flush hang insert inspect install isolate keep leave let listen loosen look lubricate make measure
  move notify observe open place pour prepare put raise reassemble reattach reconnect refill refit reinstall remove
  renew repeat replace restart restore retighten rinse rotate secure select send take tighten unbolt undo unlock
  unplug unscrew use verify wait wear wipe withdraw write`);
/** Verbs that also name parts, as in "drain plug" and "check valve". */
const NOUN_VERBS =
  toWordSet(`back blow brush change check clamp clear coat cool cut drain dry empty fasten feel fill fit grease hold
  label lift lock log lower mark mount note oil pack photograph plug position press prime pull purge push read record
  release report reset return run screw seal set shut sign slide spin spray start stop switch tag tap test top torque
  turn vent wash watch work`);
const FUNCTION_WORDS =
  toWordSet(`about above across after against along although and are around as at because before behind below
  between both but by do does during for from has here how if in inside into is near never not of off on once only onto or
  outside over since so that then there these this those through to under unless until upon was what when where
  whether which while with within without`);

const OBJECT_STARTS = /^(?:the|an?|all|any|both|each|every|your|its?|them)$/;
const LEAD_IN =
  /^(?:(?:ok(?:ay)?|all right|alright|right(?=,)|well|um|uh|so|and|now|next|then|first(?:ly| of all)?|second(?:ly)?|third(?:ly)?|finally|last(?:ly)?|after that|afterwards|to finish|please|just|step \w+|let's|(?:you|we|i)(?:'ll| will| can| must| should| (?:need|want|have) to|(?:'re|'m| are| am) (?:going to|gonna))|we|you)\b(?!')[\s,.:]*)+/i;
const OPENING_CLAUSE =
  /^(?:if|when|once|after|before|with|while|using|to|for|on|at|in)\b[^,]{2,120},\s*(?:then\s+)?/i;
const ABBREVIATION = /\b(?:approx|max|min|no|nr|fig|ref|e\.g|i\.e|ca)\.$/i;

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?])\s+(?=[\p{Lu}\d"“(])/u).reduce<string[]>((sentences, fragment) => {
    const last = sentences.at(-1);
    if (last && ABBREVIATION.test(last) && !/^\p{Lu}\p{Ll}/u.test(fragment))
      sentences.splice(-1, 1, `${last} ${fragment}`);
    else if (fragment.trim()) sentences.push(fragment.trim());
    return sentences;
  }, []);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Okay, now we're going to remove the guard" becomes "Remove the guard". */
export function stripLeadIn(sentence: string): string {
  return capitalize(sentence.replace(LEAD_IN, ''));
}

export function isMaintenanceVerb(word: string): boolean {
  return PLAIN_VERBS.has(word) || NOUN_VERBS.has(word);
}

/** Whether `sentence` is an instruction. Descriptions, part names and prohibitions are not. */
export function isImperative(sentence: string): boolean {
  const mainClause = sentence.replace(LEAD_IN, '').replace(OPENING_CLAUSE, '').replace(LEAD_IN, '');
  const words = mainClause.toLowerCase().match(/[\p{L}\d'-]+/gu) ?? [];
  const [first = '', next = ''] = /(?<!pp|mb)ly$/.test(words[0] ?? '') ? words.slice(1) : words;
  const verb = first.replace(/^[rd]e-/, '');
  if (PLAIN_VERBS.has(verb)) return next !== '';
  if (/^(?:is|are|was|has|must|should|of)$/.test(next)) return false;
  if (
    NOUN_VERBS.has(verb) &&
    (words.length > 3 || /^(?:off|on|up|down|out)$/.test(next) || /[.!]$/.test(mainClause))
  )
    return true;
  return OBJECT_STARTS.test(next) && !FUNCTION_WORDS.has(verb) && !/(?:ing|[^s]s|'\w+|\d)$/.test(verb);
}

/** Truncates at a word boundary, so that a number is never cut into a different number. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\s\S*$/, '')}…`;
}

/** Shortens `sentence` to at most `maxLength` characters, at a clause boundary where there is one. */
export function truncateToTitle(sentence: string, maxLength: number): string {
  const text = capitalize(sentence.replace(/[\s.,;:!]+$/, ''));
  if (text.length <= maxLength) return text;
  const firstClause = /^(.{20,}?)(?:[,;:]\s| (?:and(?! \d)|until|so|because|with|using) )/.exec(
    text.slice(0, maxLength),
  )?.[1];
  return firstClause ?? truncateAtWord(text, maxLength);
}
