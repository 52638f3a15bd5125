/** The part of the clock that the adapters wait with, on Jest's fake timers. */
export function createTimers() {
    jest.useFakeTimers();
    return {
        after(ms, run) {
            const id = setTimeout(run, ms);
            return () => clearTimeout(id);
        },
    };
}
