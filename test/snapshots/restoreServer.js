import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { MEDIA_BUCKET } from '#invoicing/objects.js';
import { operatorClient, sql } from '../support/accounts';
import { supabaseStatus } from '../support/localSupabase';
import { MIGRATIONS_DIRECTORY, dumpRows, listMigrationFiles, loadRows } from './serverRows';

// The Supabase schemas, tables and functions that the migrations reference.
const PLATFORM_SCHEMA = `
  create schema auth; create schema storage; create schema extensions;
  create extension pgcrypto schema extensions;
  create table auth.users (id uuid primary key, email text);
  create function auth.uid() returns uuid language sql return null::uuid;
  create function auth.jwt() returns jsonb language sql return null::jsonb;
  create table storage.buckets (id text primary key, name text, public boolean, file_size_limit bigint);
  create table storage.objects (bucket_id text, name text);`;

/** Calls `callback` with a query function that uses a single connection to `databaseUrl`. */
async function withConnection(databaseUrl, callback) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await callback(async (text, values) => (await client.query(text, values)).rows);
  } finally {
    await client.end();
  }
}

/**
 * Applies all migrations to a temporary database, inserting `rowsByTable` after `lastMigration`.
 * Resolves to the rows as the later migrations leave them.
 */
export async function migrateServerRows({ lastMigration, rowsByTable }) {
  const databaseName = `snapshot_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(databaseName, supabaseStatus().DB_URL).href;
  await sql(`create database ${databaseName} template template0`);
  try {
    return await withConnection(databaseUrl, async (runQuery) => {
      await runQuery(PLATFORM_SCHEMA);
      for (const fileName of listMigrationFiles()) {
        await runQuery(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
        if (fileName === lastMigration) await loadRows(runQuery, rowsByTable);
      }
      return dumpRows(runQuery);
    });
  } finally {
    await sql(`drop database ${databaseName}`);
  }
}

/** Inserts `rowsByTable` into the running Supabase and links the member of `store` to its user. */
export async function restoreServerRows(store, rowsByTable) {
  await sql('delete from workspaces where id = $1', [store.workspaceId]);
  await withConnection(supabaseStatus().DB_URL, (runQuery) => loadRows(runQuery, rowsByTable));
  await sql('update members set user_id = $1 where id = $2', [
    store.membership.userId,
    store.memberId,
  ]);
}

/** Uploads each of `objectKeys` from the local file of `store` whose SHA-256 ends the key. */
export async function restoreStorageObjects(store, objectKeys) {
  const bucket = operatorClient().storage.from(MEDIA_BUCKET);
  for (const key of objectKeys) {
    const file = await store.first('select * from {files} where sha256 = ?', [key.slice(-64)]);
    const bytes = await store.files.read(file.localPath);
    const { error } = await bucket.upload(key, bytes, { upsert: true, contentType: file.mime });
    if (error) throw error;
  }
}
