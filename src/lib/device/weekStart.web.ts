const MONDAY = 1;

/** expo-localization reads a property that browsers have replaced with this method. 0 is Sunday. */
export function deviceWeekStart(): number {
  // eslint-disable-next-line no-restricted-properties -- this file never reaches Hermes
  const locale: { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
