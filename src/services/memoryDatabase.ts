// For private windows. expo-sqlite's `:memory:` won't do: its worker opens the site's files before any database.
import type { SQLiteRunResult } from 'expo-sqlite';
import initSqlJs, { type BindParams } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { MemoryDatabase } from './storageTypes';

/** expo-sqlite takes a statement's values one by one, or together in an array or by name. */
function valuesOf(params: unknown[]): BindParams {
  const [first] = params;
  const areTogether = typeof first === 'object' && first !== null && !ArrayBuffer.isView(first);
  return (areTogether ? first : params) as BindParams;
}

export async function openMemoryDatabase(): Promise<MemoryDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const db = new Database();

  function rows<Row>(sql: string, params: unknown[]): Row[] {
    const statement = db.prepare(sql, valuesOf(params));
    try {
      const found: Row[] = [];
      while (statement.step()) found.push(statement.getAsObject() as Row);
      return found;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => void db.exec(sql),
    getAllAsync: async <Row>(sql: string, ...params: unknown[]) => rows<Row>(sql, params),
    getFirstAsync: async <Row>(sql: string, ...params: unknown[]) => rows<Row>(sql, params)[0] ?? null,
    async runAsync(sql: string, ...params: unknown[]) {
      db.run(sql, valuesOf(params));
      return rows<SQLiteRunResult>(
        'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
        [],
      )[0];
    },
  };
}
