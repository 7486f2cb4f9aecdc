import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}
