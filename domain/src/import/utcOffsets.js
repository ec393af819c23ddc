import { millisecondsInMinute } from 'date-fns/constants';

/** Returns the milliseconds by which `Z`, `+01`, `+0100` or `-05:30` is ahead of UTC. */
export function parseUtcOffsetMs(text) {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
}
