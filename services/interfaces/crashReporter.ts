export interface CrashReporter {
  /** Reports the error's type and stack frames. Its message may hold user content and is not sent. */
  reportError(error: unknown): void;
}
