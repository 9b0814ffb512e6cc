/** `2027-01-06`: the day of a moment on this device's calendar, as dates are shown. */
export function dayOf(moment: string | Date): string {
  const date = new Date(moment);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** Noon stays on the same day when the device crosses the country. */
export function noonOf(day: string): string {
  return new Date(`${day}T12:00:00`).toISOString();
}
