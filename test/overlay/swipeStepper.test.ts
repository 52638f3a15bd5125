import fc from 'fast-check';
import { createSwipeStepper } from '@/utils/swipeStepper';

function swipe(heights, { sensitivity = 4, top = Infinity } = {}) {
    const result = { level: 0, tries: 0 };
    const follow = createSwipeStepper(0, sensitivity, (direction) => {
        const moves = result.level + direction <= top;
        result.tries++;
        result.level += moves ? direction : 0;
        return moves;
    });
    heights.forEach((height) => follow(-height));
    return result;
}

test('the steps depend on the length alone, not on how it was covered', () => {
    const paths = fc.array(fc.nat(800), { minLength: 1 }).map((path) => path.sort((a, b) => a - b));
    fc.assert(
        fc.property(paths, fc.integer({ min: 1, max: 10 }), (path, sensitivity) => {
            const steps = Math.floor((path.at(-1) * sensitivity) / 100);
            expect(swipe(path, { sensitivity })).toEqual({ level: steps, tries: steps });
        }),
        { seed: 7, numRuns: 1000 },
    );
});

test.each([3, 6, 7, 9])('100 dp at sensitivity %d loses no step to rounding', (sensitivity) => {
    expect(swipe([-100], { sensitivity }).level).toBe(-sensitivity);
});

test('a tremor around a step neither repeats nor undoes it', () => {
    expect(swipe([26, 22, 27, 21, 28, 50])).toEqual({ level: 2, tries: 2 });
});

test('past the end it stops asking, and turns back within one step', () => {
    expect(swipe([100, 200, 310], { top: 2 })).toEqual({ level: 2, tries: 3 });
    expect(swipe([100, 200, 310, 285], { top: 2 }).level).toBe(1);
});
