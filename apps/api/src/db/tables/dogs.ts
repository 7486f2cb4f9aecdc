import type { Dog } from '@roamwell/contracts/dogs';
import type { FenceFeedback } from '@roamwell/contracts/feedback';
import type { FenceType, Polygon } from '@roamwell/contracts/fences';
import type { ConfigState } from '@roamwell/domain/sync';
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
    neutered: boolean | null;
    fenceFeedback: JSONColumnType<FenceFeedback>;
    dangerModeEnabled: Generated<boolean>;
    vetPhone: string | null;
    createdAt: Date;
  };
  dogPhotos: { dogId: string; contentHash: string; content: Buffer };
  collars: {
    id: Generated<string>;
    serial: string;
    secretHash: Buffer;
    dogId: string | null;
    firmware: string | null;
    dataValidFrom: Date | null;
    configState: JSONColumnType<ConfigState>;
    configDueAt: Date | null;
    suspendedUntil: Date | null;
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
    createdAt: Date;
    updatedAt: Date;
  };
  deletedFences: { id: string; householdId: string; name: string; configVersion: number };
};
