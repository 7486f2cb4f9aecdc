import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { createOwner, type TestAccount } from '../../support/accounts';
import { startTestServer, type TestServer } from '../../support/testServer';
import { WEB_ROOT } from './webBuild';

export { expect };

/** Chromium logs these itself for refusals and outages that tests cause on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to|WebSocket is already)/;

/** Each test gets its own server and database, and fails on a console error or a foreign request. */
export const test = baseTest.extend<{ server: TestServer; owner: TestAccount }>({
  server: async ({}, provide) => {
    const server = await startTestServer({ webRoot: WEB_ROOT });
    await provide(server);
    await server.close();
  },
  owner: async ({ server }, provide) => provide(await createOwner(server)),
  baseURL: ({ server }, provide) => provide(server.baseUrl),
  context: async ({ context, server }, provide) => {
    const problems: string[] = [];
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !NETWORK_LOG_PATTERN.test(message.text())
      )
        problems.push(message.text());
    });
    context.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(server.baseUrl))
        problems.push(`Request to another host: ${request.url()}`);
    });
    await provide(context);
    expect(problems).toEqual([]);
  },
});

/** Fails on a WCAG A or AA violation, or on horizontal overflow. */
export async function expectAccessibleScreen(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 300)).join('\n')}`,
    ),
  ).toEqual([]);
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth),
  ).toBeLessThanOrEqual(0);
}
