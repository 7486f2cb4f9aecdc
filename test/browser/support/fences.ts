import { expect, type Page } from '@playwright/test';

import type { Point } from './pointer';

export function getFenceRow(page: Page, name: string) {
  return page.getByTestId('fence-row').filter({ has: page.getByText(name, { exact: true }) });
}

export function getFenceStatus(page: Page, name: string) {
  return getFenceRow(page, name).getByTestId('fence-status');
}

export function getVertexHandles(page: Page) {
  return page.getByTestId('vertex-handle');
}

export async function drawVertices(page: Page, points: Point[]) {
  for (const [index, { x, y }] of points.entries()) {
    await page.touchscreen.tap(x, y);
    await expect(getVertexHandles(page)).toHaveCount(index + 1);
  }
}
