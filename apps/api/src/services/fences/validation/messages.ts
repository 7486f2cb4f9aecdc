import type { FenceContent, Polygon } from '@roamwell/contracts/fences';

export type IdentifiedFence = FenceContent & { id: string };
/** A typed array is serialized in one copy, where a polygon would be serialized vertex by vertex. */
export type PackedFence = Omit<IdentifiedFence, 'polygon'> & { coordinates: Float64Array };

export function packFence({ polygon, ...fields }: IdentifiedFence): PackedFence {
  const coordinates = new Float64Array(polygon.length * 2);
  polygon.forEach((vertex, index) => {
    coordinates[index * 2] = vertex[0];
    coordinates[index * 2 + 1] = vertex[1];
  });
  return { ...fields, coordinates };
}

export function unpackFence({ coordinates, ...fields }: PackedFence): IdentifiedFence {
  const polygon: Polygon = [];
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    polygon.push([coordinates[offset], coordinates[offset + 1]]);
  }
  return { ...fields, polygon };
}
