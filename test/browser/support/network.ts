import type { Page } from '@playwright/test';

/** The app's own files still load, as on a phone. Returns a function that undoes it. */
export async function blockApiRequests(page: Page) {
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
  );
  return () => page.unroute('**/*');
}
