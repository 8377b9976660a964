// Kills a real server with SIGKILL, again and again, and checks that nothing is lost or half done.
// It works in a database of its own: SQLite, or PostgreSQL where TEST_DATABASE_URL names a server.
import { parseArgs } from 'node:util';
import { killRepeatedly } from '../server/operations/testing/killRounds.js';
import { createInstallation } from '../server/testing/installation.js';

// Four kills take a month of billing, and the months must all have ended.
const MOST_KILLS = 250;

const { values } = parseArgs({ options: { kills: { type: 'string', default: '50' } } });
const kills = Number(values.kills);
if (!Number.isInteger(kills) || kills < 1 || kills > MOST_KILLS) {
  console.error(`Give --kills a whole number from 1 to ${MOST_KILLS}.`);
  process.exit(1);
}

const installation = await createInstallation();
try {
  const { bills, mailed, repeats } = await killRepeatedly(installation, {
    kills,
    tenants: 200,
    report: console.log,
  });
  const database = installation.env.DATABASE_URL ? 'PostgreSQL' : 'SQLite';
  console.log(
    `${kills} kills on ${database}: no acknowledged reading lost, no step half done, bills numbered 1 to ${bills}.`,
  );
  console.log(`All ${mailed} were mailed. Second copies, with the same Message-ID: ${repeats}.`);
} finally {
  await installation.remove();
}
