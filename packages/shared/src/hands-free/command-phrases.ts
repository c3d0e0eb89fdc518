import handsFreeText from '../i18n/en/hands-free.json';

/** The highest position that a "Select" command can have. */
export const MAX_SELECTABLE_ITEMS = 6;

/** Returns the English label of every hands-free control, read from the translations that the controls show. */
export function listCommandPhrases(): string[] {
  const { select, ...labels } = handsFreeText.commands;
  const selectLabels = Array.from({ length: MAX_SELECTABLE_ITEMS }, (_, index) =>
    select.replace('{{position}}', String(index + 1)),
  );
  return [...Object.values(labels), ...selectLabels];
}
