declare function setProcessTimeZone(timeZone: string): void;

/** Sets the IANA time zone until the end of the current test. The default is Europe/London. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
