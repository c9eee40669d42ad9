import { phone } from '../phone';

export const defaultDatabaseDirectory = phone.folder;

/** Bytes of blobs that queries have copied out of SQLite and not yet handed over, as NativeStatementBinding.cpp does. */
export const nativeBlobs = { held: 0, peak: 0 };

const statementOn = (connection, source) => ({
  async executeForRawResultAsync(parameters) {
    const rows = await connection.rows(source, parameters);
    const copied = rows.flat().reduce((sum, value) => sum + (value?.byteLength ?? 0), 0);
    nativeBlobs.peak = Math.max(nativeBlobs.peak, (nativeBlobs.held += copied));
    return { getAllAsync: async () => ((nativeBlobs.held -= copied), rows) };
  },
  finalizeAsync: async () => {},
});

const databaseOn = (connection, name?) => ({
  name,
  execAsync: connection.exec,
  serializeAsync: connection.serialize,
  closeAsync: connection.close,
  prepareAsync: async (source) => statementOn(connection, source),
});

export async function openDatabaseAsync(name, options) {
  if (!options?.useNewConnection) throw new Error('The real module would hand back a cached connection.');
  return databaseOn(
    await (name === ':memory:' ? phone.disk.sql.openMemory() : phone.disk.sql.openFile(name)),
    name,
  );
}

export const deserializeDatabaseAsync = async (image) => databaseOn(await phone.disk.sql.openMemory(image));

export const backupDatabaseAsync = async ({ sourceDatabase, destDatabase }) =>
  phone.disk.sql.overwrite(destDatabase.name, await sourceDatabase.serializeAsync());
