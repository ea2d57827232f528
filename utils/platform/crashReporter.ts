export interface CrashReporter {
  record(error: unknown): void;
}

/** No vendor is chosen, so the shipped reporter sends nothing. */
export const crashReporter: CrashReporter = { record() {} };
