import { createTransport } from 'nodemailer';
import { unavailable } from '../support/errors.js';

// Each can be overridden in the query of SMTP_URL.
const DEFAULTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

export const canMail = (platform) => Boolean(platform.settings.smtpUrl);

function senderOf({ mailFrom, publicUrl }) {
  if (mailFrom) return mailFrom;
  const host = publicUrl ? new URL(publicUrl).hostname : '';
  return `no-reply@${/[a-z]$/.test(host) ? host : 'localhost'}`;
}

/** A mailer that keeps up to `connections` open between messages. Close it when done. */
export function openMailer({ settings }, { connections = 1 } = {}) {
  const url = URL.parse(settings.smtpUrl);
  if (!/^smtps?:$/.test(url?.protocol)) {
    throw unavailable('SMTP_URL must start with smtp:// or smtps://.', 'mail_not_set_up');
  }
  // The pool would resend by itself after a dropped connection, unknown to the outbox.
  const options = { ...DEFAULTS, pool: true, maxConnections: connections, maxRequeues: 0 };
  for (const [name, value] of Object.entries(options)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = createTransport(url.href);
  return {
    send: ({ to, ...message }) =>
      transport.sendMail({
        ...message,
        from: senderOf(settings),
        // As an object, so that a comma in it cannot add a recipient.
        to: { name: '', address: to },
        disableFileAccess: true,
        disableUrlAccess: true,
      }),
    close: () => transport.close(),
  };
}

/** Sends one message now. What must survive a failure goes through the outbox instead. */
export async function sendMail(platform, message) {
  const mailer = openMailer(platform);
  try {
    await mailer.send(message);
  } finally {
    mailer.close();
  }
}
