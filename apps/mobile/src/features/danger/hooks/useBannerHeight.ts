import { createContext, use } from 'react';

export const BannerHeightContext = createContext(0);

/** The height that incident banners take from the screen, without the top inset. */
export function useBannerHeight(): number {
  return use(BannerHeightContext);
}
