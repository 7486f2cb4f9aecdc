import type { ServiceContext } from '@roamwell/api/core/context';
import { insertMembership } from '@roamwell/api/repositories/households';
import { updateUserRow } from '@roamwell/api/repositories/users';
import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { accountEndpoints, type Session } from '@roamwell/contracts/accounts';
import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { DOG_PHOTO_PATH, dogEndpoints } from '@roamwell/contracts/dogs';
import { buildPath } from '@roamwell/contracts/endpoint';
import { fenceEndpoints, type Polygon } from '@roamwell/contracts/fences';
import { offsetPosition } from '@roamwell/domain/geometry';

import { type ApiClient, createApiClient } from '../apiClient';
import { insertSimulatedCollars } from '../database/simulatedCollars';
import { FARM_ORIGIN, type FarmPoint, HOME_BOUNDARY, POND_BOUNDARY } from '../demo-farm/layout';
import { DEMO_BEACON, DEMO_DOGS, DEMO_MEMBER, DEMO_OWNER } from './demoData';
import { renderPortrait } from './portraits';

function createFarmPolygon(points: FarmPoint[]): Polygon {
  return points.map((point) => {
    const { lat, lng } = offsetPosition(FARM_ORIGIN, ...point);
    return [lat, lng];
  });
}

async function createFarmFences(owner: ApiClient): Promise<void> {
  const { id: parentId } = await owner.call(fenceEndpoints.createFence, {
    body: { name: 'Home', type: 'safe', polygon: createFarmPolygon(HOME_BOUNDARY) },
  });
  await owner.call(fenceEndpoints.createFence, {
    body: { name: 'Pond', type: 'restricted', parentId, polygon: createFarmPolygon(POND_BOUNDARY) },
  });
}

function signUpUser(apiUrl: string, login: typeof DEMO_OWNER): Promise<Session> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return createApiClient(apiUrl).call(accountEndpoints.signUp, { body: { ...login, timeZone } });
}

async function uploadPhoto(url: string, token: string, png: Buffer): Promise<void> {
  const body = new FormData();
  body.set('photo', new Blob([new Uint8Array(png)], { type: 'image/png' }), 'portrait.png');
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(url, { method: 'PUT', headers, body });
  const text = await response.text();
  if (!response.ok) throw new Error(`PUT ${DOG_PHOTO_PATH} returned ${response.status}: ${text}`);
}

/** Creates the demo household through the API, replacing the one of an interrupted seed. */
export async function seedDemoHousehold(context: ServiceContext, apiUrl: string): Promise<void> {
  const { db } = context;
  await db
    .deleteFrom('users')
    .where('email', 'in', [DEMO_OWNER.email, DEMO_MEMBER.email])
    .execute();

  const { token, user } = await signUpUser(apiUrl, DEMO_OWNER);
  const owner = createApiClient(apiUrl, token);
  const { households } = await owner.call(accountEndpoints.getAccount);
  const { user: member } = await signUpUser(apiUrl, DEMO_MEMBER);
  await insertMembership(db, households[0].id, member.id);
  // The first magic link of an unverified account would clear the printed password.
  for (const { id } of [user, member]) await updateUserRow(db, id, { isEmailVerified: true });
  await createFarmFences(owner);
  await owner.call(beaconEndpoints.createBeacon, { body: DEMO_BEACON });

  const collars = await provisionCollars(context, DEMO_DOGS.length);
  for (const [index, { profile, portrait }] of DEMO_DOGS.entries()) {
    const { id } = await owner.call(dogEndpoints.createDog, { body: profile });
    const photoUrl = apiUrl + buildPath(DOG_PHOTO_PATH, { id });
    await uploadPhoto(photoUrl, token, await renderPortrait(portrait));
    await owner.call(collarEndpoints.claimCollar, {
      body: { dogId: id, serial: collars[index].serial },
    });
  }
  await insertSimulatedCollars(db, collars);
}
