// Reanimated skips all of these when the phone asks for reduced motion.

export const DURATION_MS = { quick: 150, fade: 200, slide: 250 } as const;

export const SPRING = {
    held: { damping: 50, stiffness: 400, mass: 0.3 },
    released: { damping: 20, stiffness: 120, mass: 0.5 },
} as const;
