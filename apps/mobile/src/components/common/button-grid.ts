import { makeStyles } from '../../theme';

/** Equal-width buttons in a wrapping `Row`: two to a line on a phone, and one when the text is large. */
export const useButtonGridStyles = makeStyles(({ textScale }) => ({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 136 * textScale },
  fullWidthCell: { width: '100%' },
}));
