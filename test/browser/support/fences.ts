import type { Page } from '@playwright/test';

export function getFenceRow(page: Page, name: string) {
  return page.getByTestId('fence-row').filter({ has: page.getByText(name, { exact: true }) });
}

export function getFenceStatus(page: Page, name: string) {
  return getFenceRow(page, name).getByTestId('fence-status');
}

export function getVertexHandles(page: Page) {
  return page.getByTestId('vertex-handle');
}
