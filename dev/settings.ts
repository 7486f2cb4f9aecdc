import { portSchema, settingsSchema } from '@roamwell/api/core/settings';
import type { z } from 'zod';

import { DEFAULT_DATABASE_URL } from './database/localDatabase';

// The simulated collars connect to the embedded broker without TLS.
const serverSettingsSchema = settingsSchema.omit({
  mqttTlsCertFile: true,
  mqttTlsKeyFile: true,
  rabbitmqUrl: true,
});
const { shape } = serverSettingsSchema;

/** The server's settings, each with a default, plus the ports of the dev tools. */
export const devSettingsSchema = serverSettingsSchema.extend({
  databaseUrl: shape.databaseUrl
    .refine(URL.canParse, `an address such as ${DEFAULT_DATABASE_URL}`)
    .default(DEFAULT_DATABASE_URL),
  /** Defaults to the dev app's address. */
  publicUrl: shape.publicUrl.optional(),
  /** Defaults to the SMTP sink. */
  smtpUrl: shape.smtpUrl.optional(),
  mailFrom: shape.mailFrom.default('Roamwell <alerts@roamwell.test>'),
  // A local broker often holds 1883.
  mqttPort: portSchema.default(18830),
  logLevel: shape.logLevel.unwrap().default('warn'),
  consolePort: portSchema.default(3001),
  appPort: portSchema.default(8081),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;
