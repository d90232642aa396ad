import { newId, sha256 } from './crypto';
import { files } from './files';
import { locale } from './locale';
import { openSqlite } from './sqlite';
import { supabase } from './supabase';

/** The outside things that a store works with. Tests and benchmarks hand in Node's own. */
export async function deviceParts() {
  return {
    sqlite: await openSqlite(),
    files,
    supabase,
    newId,
    sha256,
    locale,
    now: () => Date.now(),
  };
}
