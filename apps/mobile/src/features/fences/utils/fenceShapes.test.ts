import { createRectangle } from '@roamwell/test/support/coordinates';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';

import { buildFenceShapes } from './fenceShapes';
import { mergeFences } from './mergeFences';

function buildFence(id, overrides = {}) {
  return { ...buildFenceBody(), id, syncState: 'synced', ...overrides };
}

function getFillsById(storedFences, edits = []) {
  const shapes = buildFenceShapes(mergeFences(storedFences, edits));
  return Object.fromEntries(shapes.map(({ id, fillOpacity }) => [id, fillOpacity > 0]));
}

test('fills only a fence that is synced and active', () => {
  const fills = getFillsById([
    buildFence('synced'),
    buildFence('pending', { syncState: 'pending' }),
    buildFence('disabled', { enabled: false }),
    buildFence('child', { type: 'restricted', parentId: 'disabled' }),
  ]);
  expect(fills).toEqual({ synced: true, pending: false, disabled: false, child: false });
});

test('draws a queued draft beside the stored fence, and leaves out a refused one', () => {
  const content = buildFenceBody({ polygon: createRectangle(0, 0, 200, 200) });
  const edit = { fenceId: 'yard', draft: { content }, failure: null };
  const refusedEdit = { ...edit, failure: { type: 'refused' } };
  expect(getFillsById([buildFence('yard')], [edit])).toEqual({ yard: true, 'yard:draft': false });
  expect(getFillsById([buildFence('yard')], [refusedEdit])).toEqual({ yard: true });
});
