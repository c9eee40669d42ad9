// A reader for the backup format that shares no code with the app: docs/backup-format.md, on node:crypto and SQLite alone.
const { createDecipheriv, createHash, hkdfSync, scryptSync } = require('node:crypto');

const Database = require('better-sqlite3');

const hkdf = (key, label, salt = Buffer.alloc(32)) =>
  Buffer.from(hkdfSync('sha256', key, salt, `alcove/1/${label}`, 32));

function open(key, sealed, label) {
  const gcm = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
  gcm.setAAD(Buffer.from(`alcove/1/${label}`)).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()]);
}

function partsOf(body) {
  const parts = [];
  for (let at = 0; at + 4 <= body.length && body.readUInt32BE(at) > 0; at += 4 + parts.at(-1).length)
    parts.push(body.subarray(at + 4, at + 4 + body.readUInt32BE(at)));
  return parts;
}

const TRANSACTIONS = `SELECT lower(hex(id)) AS id, flow IS NULL AS deleted, date, note, l0, l1, l2, l3,
    (SELECT id FROM entities WHERE ref = wallet) AS walletId,
    (SELECT id FROM entities WHERE ref = category) AS categoryId
  FROM postings WHERE seq % 2 = 0`;

/** A transaction's `units` are its signed effect on its wallet, in units of 10⁻¹⁸. */
function recordsIn(image) {
  const db = new Database(image);
  const entities = db.prepare('SELECT body FROM entities WHERE body IS NOT NULL').pluck().all();
  const transactions = db.prepare(TRANSACTIONS).all();
  db.close();
  return [
    ...entities.map((body) => JSON.parse(body)),
    ...transactions.map(({ id, deleted, l0, l1, l2, l3, ...rest }) => ({
      ...rest,
      id: id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
      deleted: deleted === 1,
      units: [l3, l2, l1, l0].reduce((sum, limb) => sum * 10n ** 9n + BigInt(limb ?? 0), 0n),
    })),
  ];
}

/** `entropy` is the 32 bytes that the 24 words spell. Records and pictures are by id; `plain` is all that was sealed. */
function readBackup(file, entropy, role = 'real') {
  if (file.toString('hex', 0, 8) !== '89414c430d0a1a02') throw new Error('Not a version 2 backup');
  const checksum = createHash('sha256').update(file.subarray(0, 104)).digest().subarray(0, 16);
  if (!checksum.equals(file.subarray(104, 120))) throw new Error('Damaged head');

  const master = scryptSync(entropy, 'alcove/1/master', 32, { N: 2 ** 14, r: 8, p: 1 });
  const key = hkdf(hkdf(master, `backup/${role}`), 'backup-file', file.subarray(8, 40));
  const head = open(key, file.subarray(40, 104), 'backup-head/2');
  if (head.readUInt32BE(32) !== file.length) throw new Error('Wrong size');

  const frames = [];
  for (let at = 120; at < file.length;) {
    const length = open(key, file.subarray(at, (at += 32)), `backup-length/${frames.length}`).readUInt32BE();
    frames.push(open(key, file.subarray(at, (at += length)), `backup-frame/${frames.length}`));
  }
  const [contents] = JSON.parse(partsOf(frames[0])[0]);
  const picturesAt = 1 + Math.ceil(contents.imageLength / 2 ** 20);
  const records = recordsIn(Buffer.concat(frames.slice(1, picturesAt)));
  return {
    dataKey: head.subarray(0, 32),
    contents,
    records: new Map(records.map((record) => [record.id, record])),
    pictures: new Map(
      frames
        .slice(picturesAt)
        .map(partsOf)
        .map(([id, jpeg]) => [JSON.parse(id)[0], jpeg]),
    ),
    plain: Buffer.concat(frames),
  };
}

module.exports = { readBackup };
