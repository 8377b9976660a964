const WHERE_SERVE_LISTENS = 'http://127.0.0.1:8080';

/** Lets a command in another process make links to the running server. */
export const recordPublicUrl = ({ db, settings }) =>
  db
    .insertInto('installation')
    .values({ name: 'publicUrl', value: settings.publicUrl })
    .onConflict((clash) => clash.column('name').doUpdateSet({ value: settings.publicUrl }))
    .execute();

/** The address for links. Never a request's Host header, which its sender chooses. */
export async function publicUrlOf(platform, db = platform.db) {
  if (platform.settings.publicUrl) return new URL(platform.settings.publicUrl).origin;
  const recorded = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', 'publicUrl')
    .executeTakeFirst();
  return new URL(recorded?.value ?? WHERE_SERVE_LISTENS).origin;
}
