import type { BeaconCreation } from '@roamwell/contracts/beacons';
import type { DogProfile } from '@roamwell/contracts/dogs';

import type { Portrait } from './portraits';

const DEMO_PASSWORD = 'roamwell-demo';

export const DEMO_OWNER = {
  displayName: 'Demo Owner',
  email: 'owner@roamwell.test',
  password: DEMO_PASSWORD,
};
export const DEMO_MEMBER = {
  displayName: 'Demo Member',
  email: 'member@roamwell.test',
  password: DEMO_PASSWORD,
};

export const DEMO_BEACON: BeaconCreation = {
  serial: 'RB4K7M2Q',
  name: 'Vegetable garden',
  mode: 'keepAway',
  radiusM: 8,
};

export const DEMO_DOGS: { profile: DogProfile; portrait: Portrait }[] = [
  {
    profile: {
      name: 'Maple',
      breed: 'Golden Retriever',
      birthDate: '2021-04-18',
      sex: 'female',
      weightKg: 28.5,
    },
    portrait: {
      ears: 'dropped',
      backgroundColor: '#CDEDE7',
      coatColor: '#E5A95B',
      earColor: '#C48238',
      muzzleColor: '#FBE7C6',
      blazeColor: '#EDBC78',
      collarColor: '#0F766E',
    },
  },
  {
    profile: {
      name: 'Scout',
      breed: 'Border Collie',
      birthDate: '2023-09-02',
      sex: 'male',
      weightKg: 18,
    },
    portrait: {
      ears: 'upright',
      backgroundColor: '#FFE2CC',
      coatColor: '#3A3F45',
      earColor: '#3A3F45',
      muzzleColor: '#FFFFFF',
      blazeColor: '#FFFFFF',
      collarColor: '#FF8A4C',
    },
  },
];
