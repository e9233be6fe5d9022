import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

// expo-sqlite's interface in front of real SQLite.

const loading = initSqlJs({
  wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
});

export const disk = {
  database: null,
  /** What the next open finds, if not an empty disk. */
  file: undefined,
  /** Statements that still run before one fails, as when the app is killed. */
  statementsLeft: Infinity,

  wipe() {
    Object.assign(disk, { database: null, file: undefined, statementsLeft: Infinity });
  },
  /** Closes the database and gives its bytes; the next open starts from them. */
  bytes() {
    disk.file = disk.database?.export() ?? disk.file;
    disk.database = null;
    return Buffer.from(disk.file);
  },
  setFull(isFull) {
    disk.database.exec(`PRAGMA max_page_count = ${isFull ? 1 : 1_000_000}`);
  },
};

export async function openDatabaseAsync() {
  const { Database } = await loading;
  const database = (disk.database ??= new Database(disk.file));
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => void (disk.database = null),
    async prepareAsync(sql) {
      if (disk.statementsLeft-- === 0) throw new Error('Interrupted');
      const statement = database.prepare(sql);
      return {
        async executeForRawResultAsync(params) {
          const rows = [];
          statement.bind(params);
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },
  };
}
