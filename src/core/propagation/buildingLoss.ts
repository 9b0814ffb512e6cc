/**
 * Loss on entering a building. For a traditional building and a level path, ITU-R P.2109 gives a median of
 * about 14 dB in the TV bands, and more than 8 dB at four indoor spots in five. We take the low figure,
 * since too much loss would call a busy channel clear.
 */
export const INDOOR_LOSS_DB = 8;
