let pending: Promise<boolean> | null = null;

/**
 * Marks the wait for one of the system's own screens, such as its file picker or share sheet, so that Auto-lock
 * can tell it from leaving. `answer` resolves to something only if the app has more to do with it.
 */
export async function handOver<Answer>(answer: Promise<Answer>): Promise<Answer> {
  const answered = answer.then(Boolean, () => false);
  pending = answered;
  await answered;
  if (pending === answered) pending = null;
  return answer;
}

/** The hand-over under way, if any. It resolves to whether the app has more to do. */
export const pendingHandOver = () => pending;
