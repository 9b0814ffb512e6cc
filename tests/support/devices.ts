// Several devices at once, each with real SQLite and no screens. Mock expo-sqlite before importing this.
import { finish } from '@/core/base/steps';
import { writeBackup } from '@/core/exchange/backup/backup';
import { importPlanner } from '@/core/exchange/backup/importPlan';
import { openBackup } from '@/core/exchange/backup/readBackup';
import { collectBackup, collectParcel } from '@/storage/backup';
import { writeGear } from '@/storage/gear';
import { applyImport, readHoldings } from '@/storage/imports';
import { writeLineage } from '@/storage/lineage';
import { writeShow } from '@/storage/shows';
import { openStore } from '@/storage/store';
import { MAX_SAVED } from '@/storage/venues';
import { disk, openDatabaseAsync } from '../app/support/sqlite';
import { writeVenue } from './venues';

let clock = Date.parse('2027-02-01T09:00:00Z');
const tick = () => new Date((clock += 60_000)).toISOString();

const textOf = (backup) => Buffer.from(writeBackup(backup, tick())).toString();

export const readFile = async (text) =>
  finish(await openBackup(new Uint8Array(Buffer.from(text)), MAX_SAVED));

/** Laid out afresh, a file has no checksums that hold, so every advisory comes parsed. */
const readWhole = (text) => readFile(JSON.stringify(JSON.parse(text)));

/** Opens, and so migrates, whatever is on the disk. */
export async function openDevice() {
  const { db } = disk;
  const store = await openStore(await openDatabaseAsync());
  const run = (work) => {
    disk.db = db;
    return store.write(work);
  };
  const asFile = async (backup) => {
    await run((db) => writeLineage(db, backup.lineage));
    return textOf(backup);
  };
  return {
    run,
    /** Stores a record of any kind as edited now. */
    save: (record) =>
      run((db) =>
        record.stops
          ? writeShow(db, { ...record, revisedAt: tick() })
          : (record.block ? writeGear : writeVenue)(db, { ...record, editedAt: tick() }),
      ),
    all: async () => readWhole(textOf((await run(collectBackup)).backup)),
    rows: () =>
      run(async () =>
        ['venues', 'advisories', 'shows', 'gear_items', 'lineage'].map((table) =>
          disk.rows(`SELECT * FROM ${table} ORDER BY id`),
        ),
      ),
    backUp: async () => asFile((await run(collectBackup)).backup),
    send: async (showId) => asFile(await run((db) => collectParcel(db, [showId]))),
    /** Imports a file. `did` has a line for each of its records. */
    async take(text, choices = {}) {
      const plan = importPlanner(
        await readFile(text),
        await run(readHoldings),
      )(new Map(Object.entries(choices)));
      const undo = await run((db) => applyImport(db, plan.changes));
      const did = plan.entries.map(({ kind, standing, choice }) =>
        ['new', 'same'].includes(standing) ? `${kind} ${standing}` : `${kind} ${standing}: ${choice}`,
      );
      return { ...plan, did, undo: () => run(undo) };
    },
  };
}

export async function newDevice(bytes?) {
  await disk.reset(bytes);
  return openDevice();
}
