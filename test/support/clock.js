// App and browser tests start on Friday 8 January 2027 at 09:41 in New York.
export const TIME_ZONE = 'America/New_York';
export const TODAY = '2027-01-08';
export const NOW = new Date('2027-01-08T14:41:00.000Z');
