export type Direction = 1 | -1;

// Three thirds of 100 dp must make three steps.
const ROUNDING_DP = 1e-6;

/**
 * Turns a finger's heights into steps, by distance alone. Up is 1. `step` says whether the level
 * moved; once it has not, that direction is left alone until the finger turns back.
 */
export function createSwipeStepper(
    startY: number,
    stepsPer100Dp: number,
    step: (direction: Direction) => boolean,
) {
    const stepDp = 100 / stepsPer100Dp;
    let lastStepAt = -startY;
    let run: { direction: Direction; furthest: number; blocked: boolean } | null = null;

    const isStepAway = (distance: number) => distance + ROUNDING_DP >= stepDp;

    return (y: number) => {
        const at = -y;
        if (!run && isStepAway(Math.abs(at - lastStepAt))) {
            run = { direction: at > lastStepAt ? 1 : -1, furthest: at, blocked: false };
        } else if (run && isStepAway((run.furthest - at) * run.direction)) {
            // Counted from the turning point, so travel past the end need not be retraced.
            lastStepAt = run.furthest;
            run = { direction: run.direction === 1 ? -1 : 1, furthest: at, blocked: false };
        }
        if (!run) {
            return;
        }
        if ((at - run.furthest) * run.direction > 0) {
            run.furthest = at;
        }
        while (!run.blocked && isStepAway((at - lastStepAt) * run.direction)) {
            lastStepAt += stepDp * run.direction;
            run.blocked = !step(run.direction);
        }
    };
}
