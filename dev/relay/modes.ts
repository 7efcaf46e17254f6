export const STAND_IN_PORT = 8082;

/** The stand-in's switches. */
export const MODES = ['working', 'slow', 'down', '429'] as const;
