import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, closed with test `t`. What it accepts is parsed into `mails`. */
export async function startMailServer(t) {
  const mails = [];
  const refusals = new Map();
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, session, answer) {
        const responseCode = refusals.get(address);
        answer(responseCode && Object.assign(new Error('Mailbox unavailable'), { responseCode }));
      },
      onData(stream, session, answer) {
        simpleParser(stream).then((mail) => {
          mails.push(mail);
          answer();
        }, answer);
      },
    });
    // A sender that is killed resets its connection, which is no fault of the test.
    server.on('error', () => {});
    await new Promise((listening) => server.listen(port, '127.0.0.1', listening));
    ({ port } = server.server.address());
  }

  const stop = () => new Promise((closed) => server.close(closed));

  await start();
  t?.after(stop);
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    /** Answers `code` for this address from now on; with no code, accepts it again. */
    refuse: (address, code) => refusals.set(address, code),
    start,
    stop,
  };
}
