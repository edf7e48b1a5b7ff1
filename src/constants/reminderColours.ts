export const REMINDER_COLOURS = {
  gold: '#e9b824',
  coral: '#f0735a',
  green: '#4fae7a',
  blue: '#4a9ad9',
  violet: '#a574d4',
} as const;
