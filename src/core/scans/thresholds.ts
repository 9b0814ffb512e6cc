// The levels that the judging turns on.

/** Levels this close are the same level. */
export const SAME_DB = 2;
/** Heights over the noise floor. */
export const CLEAR_DB = 3;
export const OCCUPIED_DB = 5;
/** A signal, however rough the scan. */
export const SIGNAL_DB = 8;
/** Television, and no unevenness of the noise. */
export const LOUD_DB = 10;

/** A receiver's own noise is usually this low. */
export const USUAL_NOISE_DBM = -95;
/** A receiver's own noise is not this high: either it is a signal, or the levels aren't really dBm. */
export const NEVER_NOISE_DBM = -80;
