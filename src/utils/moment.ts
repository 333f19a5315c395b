// This build holds zone rules for five years either side of the library's
// release, in 60 KB instead of 750 KB. Upgrading the library moves the range.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/es';

// Loading a locale makes it the default.
moment.locale('en');

export { moment };
export type { Moment } from 'moment-timezone';
