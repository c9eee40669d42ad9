/** The owner's answers, by each question's id. */
export type Answers = Partial<Record<string, string>>;

/** Something that the file does not settle. It has no `answer` until the owner gives one, unless one is likely. */
export type Question = { id: string; text: string; options: Record<string, string>; answer?: string };

/** Collects the doubts that come up while a file is read, and settles those that the owner has answered. */
export class Interview {
  readonly questions: Question[] = [];

  constructor(readonly answers: Answers) {}

  ask<Value extends string>(
    id: string,
    text: string,
    options: Partial<Record<Value, string>>,
    likely?: NoInfer<Value>,
  ) {
    const given = this.answers[id];
    const answer = given !== undefined && given in options ? (given as Value) : likely;
    this.questions.push({ id, text, options: options as Record<string, string>, answer });
    return answer;
  }

  get settled() {
    return this.questions.every(({ answer }) => answer !== undefined);
  }
}

export const columnQuestion = (column: number) => `column:${column}`;
export const meaningQuestion = (word: string) => `meaning:${word.toLowerCase()}`;
