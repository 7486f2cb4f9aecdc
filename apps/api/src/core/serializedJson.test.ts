import { expect, test } from 'vitest';

import { buildJsonArray, buildJsonObject, SerializedJson, serializeJson } from './serializedJson';

test('embeds serialized values, and gives the text of JSON.stringify', () => {
  const fence = { name: '"},{"polygon":\n', parentId: null, note: undefined, polygon: [[1.5, -2]] };
  const polygon = new SerializedJson(JSON.stringify(fence.polygon));
  const items = buildJsonArray([buildJsonObject({ ...fence, polygon }), buildJsonObject({})]);

  expect(serializeJson(buildJsonObject({ items, others: buildJsonArray([]) }))).toBe(
    JSON.stringify({ items: [fence, {}], others: [] }),
  );
});
