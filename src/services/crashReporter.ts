export interface CrashReporter {
  captureError(error: unknown): void;
}
