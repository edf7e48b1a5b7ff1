const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export type Season = (typeof SEASONS)[number];

const SOUTHERN_ZONES =
  /^(Australia|Antarctica)\/|Argentina|Buenos_Aires|Auckland|Chatham|Johannesburg|Maputo|Windhoek|Santiago|Sao_Paulo|Montevideo|Asuncion|La_Paz|Lima/;

export function seasonOf(day: Date, timeZone: string): Season {
  const northern = Math.floor((day.getMonth() + 1) / 3);
  return SEASONS[(northern + (SOUTHERN_ZONES.test(timeZone) ? 2 : 0)) % 4]!;
}

export function partOfDay(moment: Date) {
  const hour = moment.getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
