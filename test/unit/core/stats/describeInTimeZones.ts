declare function setProcessTimeZone(timeZone: string): void;

// The sign in an Etc/GMT name is the opposite of the UTC offset.
const TIME_ZONES = [
  { name: 'UTC−8', timeZone: 'Etc/GMT+8', offsetHours: -8 },
  { name: 'UTC', timeZone: 'UTC', offsetHours: 0 },
  { name: 'UTC+9', timeZone: 'Asia/Tokyo', offsetHours: 9 },
];

/** The calling file must use test/timeZoneEnvironment.js as its Jest environment. */
export function describeInTimeZones(defineTests: (offsetHours: number) => void): void {
  describe.each(TIME_ZONES)('in $name', ({ timeZone, offsetHours }) => {
    beforeAll(() => {
      setProcessTimeZone(timeZone);
      expect(new Date('2026-06-01T12:00:00Z').getHours()).toBe(12 + offsetHours);
    });
    defineTests(offsetHours);
  });
}
