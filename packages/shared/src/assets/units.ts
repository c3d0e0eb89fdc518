const SPELLINGS: Record<string, string[]> = {
  '°C': ['c', 'degc', 'cel', 'celsius', 'degreesc', '°م'],
  '°F': ['f', 'degf', 'fahrenheit', 'degreesf'],
  '%': ['percent', 'pct', '٪'],
  A: ['amp', 'amps', 'ampere', 'amperes'],
  V: ['volt', 'volts'],
  Hz: ['hertz'],
  kW: [],
  kPa: [],
  bar: ['bars'],
  psi: [],
  rpm: ['r/min', 'rev/min'],
  'mm/s': ['mm/sec'],
  'm/s': ['m/sec'],
  'm³/h': ['m3/h', 'm3/hr'],
  'L/min': ['lpm'],
};

const SYMBOLS = new Map(
  Object.entries(SPELLINGS).flatMap(([symbol, spellings]) =>
    [symbol.toLowerCase(), ...spellings].map((spelling) => [spelling, symbol] as const),
  ),
);

/** Maps a unit's spellings to one symbol. An unlisted unit keeps its case, since mW is not MW. */
export function toUnitSymbol(unit: string): string {
  const spelling = unit.replace(/[º˚]/g, '°').normalize('NFKC').replace(/\s/g, '').toLowerCase();
  return SYMBOLS.get(spelling) ?? unit.trim();
}
