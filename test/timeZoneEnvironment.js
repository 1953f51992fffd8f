const { TestEnvironment } = require('jest-environment-node');

/** Assigning `process.env.TZ` makes Node reload its time zone, but a test sees only a copy of `process.env`. */
function setProcessTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/** Adds the global `setProcessTimeZone(timeZone)`, and restores the time zone after the test file. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
