import { systemClock } from './core/clock';
import { readSettings, settingsSchema } from './core/settings';
import { runEntryPoint } from './core/startupError';
import { createAdviceModel } from './integrations/advice/createAdviceModel';
import { loadGazetteer } from './integrations/gazetteer/loadGazetteer';
import { createSmtpMailer } from './integrations/mailer';
import { createMqttPushGateway } from './integrations/mqttPushGateway';
import { assertCollarEncryption } from './mqtt/embedded/collarListener';
import { createServer } from './server';

await runEntryPoint(async () => {
  const settings = readSettings(settingsSchema);
  assertCollarEncryption(settings);
  const server = await createServer(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    adviceModel: createAdviceModel(settings),
    createPushGateway: createMqttPushGateway,
  });
  // Otherwise the first place search would wait for the index.
  loadGazetteer().catch((error: unknown) =>
    server.context.logger.error(error, 'Loading the gazetteer failed'),
  );
  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  server.context.logger.info({ signal }, 'Shutdown started');
  await server.close();
  server.context.logger.info('Shutdown completed');
});
