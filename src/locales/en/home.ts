export const home = {
  greeting: {morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening'},
  carryOn: 'Your place is kept. Ready for another row?',
  begin: 'Everything starts with one loop.',
  inProgress: 'In progress',
  start: 'Start something',
  inSeason: 'In season',
  alsoInSeason: 'Also in season',
  shelf: {new: 'New this week', quick: '10-minute patterns'},
  offline: "Go online to see this week's patterns.",
  failed: "This week's patterns did not load.",
} as const;
