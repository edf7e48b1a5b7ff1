import {seasonOf} from './seasons';

test.each([
  [11, 'Europe/London', 'winter'],
  [1, 'America/New_York', 'winter'],
  [2, 'Asia/Tokyo', 'spring'],
  [10, 'Europe/London', 'autumn'],
  [0, 'Australia/Sydney', 'summer'],
  [6, 'Pacific/Auckland', 'winter'],
])('month %i in %s is %s', (month, zone, season) => {
  expect(seasonOf(new Date(2027, month, 15), zone)).toBe(season);
});
