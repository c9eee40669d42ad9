import { NO_CHOICES } from '@/features/decoy/copy/choices';
import { acceptCopy, openCopy } from '@/features/decoy/copy/copy.service';
import { readDecoy } from '@/features/decoy/decoy.service';

export const [MINUTE, DAY] = [60_000, 86_400_000];

/** The decoy's live records of a kind, in the order of their changes. */
export const heldIn = async ({ gate, vault }, kind) =>
  [...(await readDecoy(gate, vault)).records.values()].filter(
    ({ record, deleted }) => record === kind && !deleted,
  );

/** Accepts a first copy with these choices. */
export async function copy({ gate, vault, time }, choices, options?) {
  time.wall += MINUTE;
  const opened = await openCopy(vault, await readDecoy(gate, vault), { ...NO_CHOICES, ...choices });
  await acceptCopy(gate, vault, opened.source, opened.choices, options);
  time.wall += MINUTE;
}

/** Accepts "Bring up to date", with whatever `revise` changes in the remembered choices. */
export async function update({ gate, vault, time }, revise?) {
  time.wall += MINUTE;
  const decoy = await readDecoy(gate, vault);
  let opened = await openCopy(vault, decoy);
  if (revise) opened = await openCopy(vault, decoy, { ...opened.choices, ...revise(opened.choices) });
  await acceptCopy(gate, vault, opened.source, opened.choices);
  time.wall += MINUTE;
}

/** What the decoy's key decrypts of its slot. */
export const decrypted = ({ gate, vault }) =>
  gate.withOtherVault(vault, async ({ sealed }) => {
    const { image, log } = await sealed.load();
    return { image: Buffer.from(image), log: Buffer.from(log), preferences: sealed.manifest.preferences };
  });
