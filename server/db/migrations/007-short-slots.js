// Slots may be int32 from here on, and stored ones stand as they are. Having this migration makes
// the versions that would misread the short form refuse the database.
export async function up() {}
