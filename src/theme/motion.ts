// Reanimated skips all of these when the phone asks for reduced motion.

export const DURATION_MS = { quick: 150, merge: 680 } as const;

export const SPRING = {
    entry: { damping: 30, stiffness: 200, mass: 1 },
    held: { damping: 50, stiffness: 400, mass: 0.3 },
} as const;
