import mqtt from 'mqtt';

export function loadMqtt(): Promise<typeof mqtt> {
  return Promise.resolve(mqtt);
}
