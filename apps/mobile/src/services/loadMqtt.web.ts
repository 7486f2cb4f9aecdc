import type mqtt from 'mqtt';

/** The library is a separate chunk, since cached pins do not need it. */
export async function loadMqtt(): Promise<typeof mqtt> {
  return (await import('mqtt')).default;
}
