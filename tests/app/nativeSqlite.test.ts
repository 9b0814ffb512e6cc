// The store through expo-sqlite's real JavaScript. Its native classes are stood in for, over real SQLite.
import { NATIVE_MODULES } from './support/nativeModules';
import { disk } from './support/sqlite';

jest.unmock('expo-sqlite');
// In development the module would look for the dev server's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

const opened = jest.fn();
const unfinalized = new Set();

class NativeDatabase {
  constructor(path) {
    this.initAsync = async () => opened(path);
  }
  async execAsync(sql) {
    disk.db.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = disk.db.prepare(sql);
    unfinalized.add(statement);
  }
}

class NativeStatement {
  async runAsync(_database, values, blobs, asArray) {
    this.prepared.bind(Object.assign(asArray ? [] : {}, values, blobs));
    const firstRowValues = (await this.stepAsync()) ?? [];
    const [result] = disk.rows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId');
    return { ...result, firstRowValues };
  }
  async stepAsync() {
    return this.prepared.step() ? this.prepared.get() : null;
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
    unfinalized.delete(this);
  }
}

NATIVE_MODULES.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/files/SQLite',
  async ensureDatabasePathExistsAsync() {},
};

test('the store opens, saves and reads back, and a refused open or a full disk loses nothing', async () => {
  const { openStore } = await import('@/storage/store');
  const { listGear, writeGear } = await import('@/storage/gear');
  const { gearItemFrom, loadCatalogue } = await import('@/core/gear/catalogue');
  const { bundledData } = await import('@/services/bundledData');
  const [block] = await loadCatalogue(bundledData);
  const item = (id) =>
    gearItemFrom(block, { id, createdAt: '2027-01-05T10:00:00.000Z', nickname: `José's "lav"` });

  opened.mockRejectedValueOnce(new Error('Could not open database'));
  await expect(openStore()).rejects.toThrow('Could not open database');
  const store = await openStore();
  expect(opened).toHaveBeenLastCalledWith('/files/SQLite/micplan.db');
  expect((await store.read(listGear)).items).toEqual([]);
  expect(await store.read((db) => db.getFirstAsync('SELECT 1 WHERE 0'))).toBeNull();
  const first = item(crypto.randomUUID());
  await store.write((db) => writeGear(db, first));

  disk.db.exec('PRAGMA max_page_count = 1');
  const tooMuch = store.write(async (db) => {
    for (let count = 0; count < 500; count++) await writeGear(db, item(crypto.randomUUID()));
  });
  await expect(tooMuch).rejects.toThrow(/out of storage/);
  expect((await (await openStore()).read(listGear)).items).toEqual([first]);
  expect(unfinalized.size).toBe(0);
});
