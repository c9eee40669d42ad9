/** `moreToDo` tells whether the app goes on with the answer. It is null where none can need the vault, as in sharing. */
export type HandOver = { moreToDo: Promise<boolean> | null };

let pending: HandOver | null = null;

/**
 * Marks the wait for one of the system's own screens, such as its file picker or share sheet, so that Auto-lock
 * can tell it from leaving. `answer` resolves to something only if the app has more to do with it.
 */
export async function handOver<Answer>(answer: Promise<Answer>, { final = false } = {}): Promise<Answer> {
  const answered = answer.then(Boolean, () => false);
  const begun = (pending = { moreToDo: final ? null : answered });
  await answered;
  if (pending === begun) pending = null;
  return answer;
}

export const pendingHandOver = () => pending;
