export interface CrashReporter {
    /** A send that throws or rejects is dropped. */
    record(error: Error, context: string): void | Promise<void>;
}
