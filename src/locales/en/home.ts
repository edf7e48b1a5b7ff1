export const home = {
  greeting: {morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening'},
  carryOn: 'Your place is kept. Ready for another row?',
  begin: 'Everything starts with one loop.',
  inProgress: 'In progress',
  start: 'Start something',
} as const;
