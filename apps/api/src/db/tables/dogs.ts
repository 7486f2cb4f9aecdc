import type { Dog } from '@roamwell/contracts/dogs';
import type { FenceFeedback } from '@roamwell/contracts/feedback';
import type { FenceType, Polygon } from '@roamwell/contracts/fences';
import type { Generated, JSONColumnType } from 'kysely';

export type DogTables = {
  dogs: {
    id: Generated<string>;
    householdId: string;
    name: string;
    breed: string;
    birthDate: string;
    sex: Dog['sex'];
    weightKg: number;
    fenceFeedback: JSONColumnType<FenceFeedback>;
    dangerModeEnabled: Generated<boolean>;
    createdAt: Date;
  };
  collars: {
    id: Generated<string>;
    serial: string;
    secretHash: Buffer;
    dogId: string | null;
    firmware: string | null;
    dataValidFrom: Date | null;
  };
  fences: {
    id: string;
    householdId: string;
    name: string;
    type: FenceType;
    parentId: string | null;
    polygon: JSONColumnType<Polygon>;
    areaAcres: number;
    enabled: boolean;
    version: number;
    configVersion: number;
    updatedAt: Date;
  };
};
