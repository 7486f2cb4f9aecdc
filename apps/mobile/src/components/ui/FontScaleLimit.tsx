import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The 200% that WCAG requires. iOS goes to 357%, at which a word is wider than the screen. */
export const MAX_FONT_SIZE_MULTIPLIER = 2;
/** For text that does not scroll away, and so must leave room for the content or the map. */
export const FIXED_FONT_SIZE_MULTIPLIER = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SIZE_MULTIPLIER);

type Props = PropsWithChildren<{ maxScale?: number }>;

/** Limits how far the phone's text size setting enlarges the text inside it. */
export function FontScaleLimit({
  maxScale = FIXED_FONT_SIZE_MULTIPLIER,
  children,
}: Props): ReactElement {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** The factor by which text is enlarged here. Smaller text keeps the layout of factor 1. */
export function useFontScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().fontScale, useMaxFontScale()));
}

/** True when text is too large to share a row with a chip or a button. */
export function useIsLargeText(): boolean {
  return useFontScale() > FIXED_FONT_SIZE_MULTIPLIER;
}
