import { useWindowDimensions } from 'react-native';

// In wider lines an address fits whole, and a break opportunity would split it needlessly.
const MAX_SCALED_WINDOW_WIDTH = 290;
const ZERO_WIDTH_SPACE = '\u200b';

/** Lets the e-mail addresses in `text` wrap before their `@`, instead of at any letter. */
export function WrappableEmail({ text }: { text: string }): string {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale > MAX_SCALED_WINDOW_WIDTH) return text;
  return text.replaceAll('@', `${ZERO_WIDTH_SPACE}@`);
}
