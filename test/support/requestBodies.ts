import type { DogCreation } from '@roamwell/contracts/dogs';
import type { FenceCreation } from '@roamwell/contracts/fences';

import { createRectangle } from './coordinates';

/** An adult dog that is heavy enough for Static. */
export function buildDogBody(overrides: Partial<DogCreation> = {}): DogCreation {
  return {
    name: 'Biscuit',
    breed: 'Beagle',
    birthDate: '2021-05-01',
    sex: 'female',
    weightKg: 12,
    ...overrides,
  };
}

/** The Safe square (0,0)–(100,100). */
export function buildFenceBody(overrides: Partial<FenceCreation> = {}): FenceCreation {
  const polygon = createRectangle(0, 0, 100, 100);
  return { name: 'Yard', type: 'safe', parentId: null, polygon, enabled: true, ...overrides };
}
