/** One doubt about the data, and what became of it. */
export interface Finding {
  about: 'identity' | 'zone' | 'icao' | 'names';
  code: string;
  /** The rule that settled it, or why it is not settled. */
  outcome: string;
  isSettled: boolean;
}

export interface Recorder {
  settled(code: string, rule: string): void;
  unsettled(code: string, problem: string): void;
}

export const recorder = (findings: Finding[], about: Finding['about']): Recorder => ({
  settled: (code, outcome) => void findings.push({ about, code, outcome, isSettled: true }),
  unsettled: (code, outcome) => void findings.push({ about, code, outcome, isSettled: false }),
});
