import { phone } from '../phone';

export const defaultDatabaseDirectory = phone.folder;

const databaseOn = (connection) => ({
  execAsync: connection.exec,
  serializeAsync: connection.serialize,
  closeAsync: connection.close,
  prepareAsync: async (source) => ({
    async executeForRawResultAsync(parameters) {
      const rows = await connection.rows(source, parameters);
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: async () => {},
  }),
});

export async function openDatabaseAsync(name, options) {
  if (!options?.useNewConnection) throw new Error('The real module would hand back a cached connection.');
  return databaseOn(
    await (name === ':memory:' ? phone.disk.sql.openMemory() : phone.disk.sql.openFile(name)),
  );
}

export const deserializeDatabaseAsync = async (image) => databaseOn(await phone.disk.sql.openMemory(image));
