// Reanimated skips all of these when the phone asks for reduced motion.

export const DURATION_MS = { quick: 150 } as const;

export const SPRING = {
    held: { damping: 50, stiffness: 400, mass: 0.3 },
} as const;
