import type { CrashReporter } from '@/native/CrashReporter';

export function createCrashService(reporter: CrashReporter | undefined) {
    async function report(thrown: unknown, context: string) {
        try {
            const error = thrown instanceof Error ? thrown : new Error(String(thrown));
            await reporter?.record(error, context);
        } catch {
            // A failed send is dropped: there is nobody left to tell.
        }
    }

    /** An error in one handler must not take the user's only volume control down with it. */
    const guarded =
        <Args extends unknown[]>(context: string, handler: (...args: Args) => unknown) =>
        (...args: Args): void => {
            try {
                const result = handler(...args);
                if (result instanceof Promise) {
                    result.catch((error) => report(error, context));
                }
            } catch (error) {
                void report(error, context);
            }
        };

    return { report, guarded };
}

export type CrashService = ReturnType<typeof createCrashService>;
