import { validateFence } from '@roamwell/domain/fences';
import { createRectangle } from '@roamwell/test/support/coordinates';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';
import { createShorelineRing } from '@roamwell/test/support/rings';
import { expect, test } from 'vitest';

import { runFenceValidation } from '.';

const TIMEOUT_MS = 50_000;

const parent = buildFenceBody({ id: 'parent', polygon: createShorelineRing(25_000) });
const leavingChild = buildFenceBody({
  id: 'child',
  type: 'restricted',
  parentId: parent.id,
  polygon: createRectangle(0, 0, 5000, 100),
});

test('concurrent validations of large fences each get their own result', async () => {
  const results = await Promise.all([
    runFenceValidation(parent, [], TIMEOUT_MS),
    runFenceValidation(leavingChild, [parent], TIMEOUT_MS),
  ]);
  expect(results).toMatchObject([
    validateFence(parent, []),
    { code: 'outsideParent', vertexIndexes: [1, 2] },
  ]);
});

test('refuses a fence whose validation times out, and still validates the next', async () => {
  const children = Array(1000).fill({ ...leavingChild, polygon: createRectangle(0, 0, 100, 100) });
  await expect(runFenceValidation(parent, children, 1)).rejects.toMatchObject({
    statusCode: 422,
    code: 'tooComplex',
  });
  expect(await runFenceValidation(parent, [], TIMEOUT_MS)).toMatchObject({ isValid: true });
});
