import { fileURLToPath } from 'node:url';

/** What an installation configures, from the environment. `emc`'s options override some of it. */
export const settingsFrom = (env) => ({
  databaseUrl: env.DATABASE_URL || null,
  dataDir: env.EMC_DATA || 'data',
  publicUrl: env.EMC_PUBLIC_URL || null,
  trustProxy: env.EMC_TRUST_PROXY || false,
  webDir: env.EMC_WEB_DIR || fileURLToPath(new URL('../web', import.meta.url)),
  smtpUrl: env.SMTP_URL || null,
  mailFrom: env.MAIL_FROM || null,
  mqttUrl: env.MQTT_URL || null,
  pushRelayUrl: env.PUSH_RELAY_URL || null,
  pushIosTopic: env.PUSH_IOS_TOPIC || 'org.energycompanion.app',
});
