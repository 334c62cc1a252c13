/** A refusal whose message is written for the person who ran the command. */
export class Refusal extends Error {}

const MAX_PROBLEMS = 50;
const MAX_QUOTED_LENGTH = 60;

export const quote = (text: string) =>
  JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);

/** Gathers what is wrong with a file, so that one run reports every line to mend. */
export class Problems {
  private readonly found: { line: number; cause: string }[] = [];

  add(line: number, cause: string) {
    this.found.push({ line, cause });
    if (this.found.length >= MAX_PROBLEMS) this.throwIfAny();
  }

  /** Notes a refusal of `read` against the line, and then returns undefined. */
  attempt<Result>(line: number, read: () => Result): Result | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.add(error instanceof LineRefusal ? error.line : line, error.message);
      return undefined;
    }
  }

  throwIfAny() {
    if (this.found.length === 0) return;
    const lines = this.found.toSorted((a, b) => a.line - b.line).map(({ line, cause }) => `line ${line}: ${cause}`);
    if (this.found.length >= MAX_PROBLEMS) lines.push(`Checking stopped after ${MAX_PROBLEMS} problems.`);
    throw new Refusal(['The file was refused, and nothing was sent.', ...lines].join('\n'));
  }
}

/** A refusal of one line within a piece of work that spans several. */
export class LineRefusal extends Refusal {
  constructor(
    readonly line: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Runs `read`, and words any refusal as being about one cell. */
export function inCell<Result>(line: number, column: string, text: string, read: (text: string) => Result): Result {
  try {
    return read(text);
  } catch (error) {
    throw error instanceof Refusal
      ? new LineRefusal(line, `${column} ${quote(text)} ${error.message}`, { cause: error })
      : error;
  }
}
