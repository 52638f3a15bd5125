/** False too when the clock has been set back to before `instant`. */
export const isRecent = (instant: number | null | undefined, now: number, withinMs: number) =>
    instant != null && now >= instant && now - instant < withinMs;
