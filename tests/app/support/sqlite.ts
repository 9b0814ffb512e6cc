// expo-sqlite's async API over real SQLite (sql.js), with a disk that tests can fill, break or cut off.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const engine = initSqlJs();

export const disk = {
  db: undefined as any,
  /** Every statement run, for tests of what is read. */
  statements: [] as string[],
  /** Called before each statement: throw to fail it, or return a promise to hold it up. */
  beforeStatement: undefined as undefined | ((sql: string) => unknown),

  async reset(bytes?: Uint8Array) {
    disk.db = new (await engine).Database(bytes);
    disk.statements = [];
    disk.beforeStatement = undefined;
  },

  rows(sql: string, params: unknown[] = []) {
    const statement = disk.db.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  },
};

export async function openDatabaseAsync() {
  const opened = disk.db;
  const guarded =
    (work) =>
    async (sql, ...params) => {
      await disk.beforeStatement?.(sql);
      if (disk.db !== opened) return new Promise(() => {}); // The app that opened it is gone.
      disk.statements.push(sql);
      return work(sql, params.flat());
    };
  return {
    execAsync: guarded((sql) => void opened.exec(sql)),
    runAsync: guarded((sql, params) => ({ changes: opened.run(sql, params).getRowsModified() })),
    getAllAsync: guarded(disk.rows),
    getFirstAsync: guarded((sql, params) => disk.rows(sql, params)[0] ?? null),
  };
}
