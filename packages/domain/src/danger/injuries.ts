import type { InjurySign } from '@roamwell/contracts/incidents';

type VetUrgency = 'emergency' | 'today' | 'monitor';

const SIGN_URGENCIES: Record<InjurySign, Exclude<VetUrgency, 'monitor'>> = {
  breathingTrouble: 'emergency',
  collapse: 'emergency',
  heavyBleeding: 'emergency',
  vehicleImpact: 'emergency',
  swollenAbdomen: 'emergency',
  overheating: 'emergency',
  // A small puncture can hide deep damage or venom.
  bite: 'emergency',
  limping: 'today',
  cuts: 'today',
  pain: 'today',
};

export function getVetUrgency(signs: readonly InjurySign[]): VetUrgency {
  if (signs.length === 0) return 'monitor';
  return signs.some((sign) => SIGN_URGENCIES[sign] === 'emergency') ? 'emergency' : 'today';
}
