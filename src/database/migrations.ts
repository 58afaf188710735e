import {schemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

/**
 * Every increase of the schema version needs an entry here: without a migration
 * path, WatermelonDB erases the database, unsent visits included.
 */
export const migrations = schemaMigrations({migrations: []});
