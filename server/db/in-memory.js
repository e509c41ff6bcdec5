/** The DATA_DIR that keeps nothing. */
export const IN_MEMORY = ':memory:';
