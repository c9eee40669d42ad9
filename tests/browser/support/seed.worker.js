import { AccessHandlePoolVFS } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js';
import {
  SQLITE_OPEN_CREATE,
  SQLITE_OPEN_MAIN_DB,
} from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants.js';

// Writes database files where expo-sqlite will find them, through its own file layer.
self.onmessage = async ({ data: files }) => {
  const vfs = await AccessHandlePoolVFS.create('expo-sqlite', {});
  for (const [id, file] of files.entries()) {
    vfs.jOpen(file.name, id, SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB, new DataView(new ArrayBuffer(4)));
    vfs.jWrite(id, new Uint8Array(await file.arrayBuffer()), 0);
    vfs.jClose(id);
  }
  await vfs.close();
  self.postMessage('done');
};
