export const ALGORITHM_VERSION = 'myers-1';
