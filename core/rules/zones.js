// The zone data ships with the app: phones' own Intl differs from the server's, and iOS rejects
// some zone names.
import moment from 'moment-timezone';

export const zoneNames = () => moment.tz.names();
export const deviceZone = () => moment.tz.guess();
export const canonicalZone = (name) => moment.tz.zone(name)?.name;

/** An instant as the wall clock of a zone shows it: yyyy-MM-ddTHH:mm. */
export const wallTime = (instant, zone) => {
  const time = new Date(instant).getTime();
  return new Date(time - moment.tz.zone(zone).utcOffset(time) * 60_000).toISOString().slice(0, 16);
};

export const dayIn = (instant, zone) => wallTime(instant, zone).slice(0, 10);

export const instantOf = (wall, zone) => moment.tz(wall, zone).toISOString();
