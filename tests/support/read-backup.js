// A reader for the backup format that shares no code with the app: docs/backup-format.md, on node:crypto alone.
const { createDecipheriv, createHash, hkdfSync, scryptSync } = require('node:crypto');

const hkdf = (key, label, salt = Buffer.alloc(32)) =>
  Buffer.from(hkdfSync('sha256', key, salt, `alcove/1/${label}`, 32));

function open(key, sealed, label) {
  const gcm = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
  gcm.setAAD(Buffer.from(`alcove/1/${label}`)).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()]);
}

/** `entropy` is the 32 bytes that the 24 words spell. Returns the data key, each id's last row, and the pictures by id. */
function readBackup(file, entropy, role = 'real') {
  if (file.toString('hex', 0, 8) !== '89414c430d0a1a01') throw new Error('Not a version 1 backup');
  const checksum = createHash('sha256').update(file.subarray(0, 104)).digest().subarray(0, 16);
  if (!checksum.equals(file.subarray(104, 120))) throw new Error('Damaged head');

  const master = scryptSync(entropy, 'alcove/1/master', 32, { N: 2 ** 14, r: 8, p: 1 });
  const key = hkdf(hkdf(master, `backup/${role}`), 'backup-file', file.subarray(8, 40));
  const head = open(key, file.subarray(40, 104), 'backup-head');
  if (head.readUInt32BE(32) !== file.length) throw new Error('Wrong size');

  const rows = new Map();
  const pictures = new Map();
  for (let at = 120, index = 0; at < file.length; index++) {
    const length = open(key, file.subarray(at, (at += 32)), `backup-length/${index}`).readUInt32BE();
    let rest = open(key, file.subarray(at, (at += length)), `backup-frame/${index}`);
    const nextPart = () => {
      const part = rest.subarray(4, 4 + rest.readUInt32BE());
      rest = rest.subarray(4 + part.length);
      return part;
    };
    for (const row of JSON.parse(nextPart())) {
      rows.set(row[0], row);
      if (row[2] === 'photo' && row.length > 3) pictures.set(row[0], nextPart());
    }
  }
  return { dataKey: head.subarray(0, 32), rows, pictures };
}

module.exports = { readBackup };
