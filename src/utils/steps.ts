import type { StepRange } from '@/types/audio';
import { SILENT } from '@/types/levels';
import { clamp } from './clamp';

export const toSteps = (pct: number, { min, max }: StepRange): number =>
    pct === SILENT ? SILENT : clamp(Math.round((pct * max) / 100), min, max);

/** Two decimals, since whole percents lose positions on a 150-step phone. */
export const toPct = (steps: number, { max }: StepRange): number =>
    steps <= 0 ? steps : Math.round((steps * 10_000) / max) / 100;

/** The percentage for a step: the one asked for while it maps there, else the step's own. */
export const pctFor = (steps: number, asked: number | undefined, range: StepRange): number =>
    asked !== undefined && toSteps(asked, range) === steps ? asked : toPct(steps, range);
