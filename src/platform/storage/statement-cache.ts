const MOST_KEPT = 48;

type Preparer<Statement> = {
  prepare(source: string): Statement | Promise<Statement>;
  finalize?(statement: Statement): Promise<void>;
};

/** Keeps the statements used last, since preparing one takes longer than running most. Each has one user at a time. */
export function statementCache<Statement>({ prepare, finalize }: Preparer<Statement>) {
  const idle = new Map<string, Statement>();
  // Finalizing a statement that failed fails again, and a browser then hides the cause.
  const drop = (statement?: Statement) => statement && finalize?.(statement).catch(() => {});

  function take(source = '') {
    const statement = idle.get(source);
    idle.delete(source);
    return statement;
  }

  return {
    async run<T>(source: string, job: (statement: Statement) => T | Promise<T>): Promise<T> {
      const statement = take(source) ?? (await prepare(source));
      let spare: Statement | undefined = statement;
      try {
        const result = await job(statement);
        spare = take(idle.has(source) || idle.size < MOST_KEPT ? source : idle.keys().next().value);
        idle.set(source, statement);
        return result;
      } finally {
        await drop(spare);
      }
    },
    async clear() {
      for (const source of [...idle.keys()]) await drop(take(source));
    },
  };
}
