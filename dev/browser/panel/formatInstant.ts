export const formatInstant = (instant: number, timeZone: string): string =>
  new Date(instant).toLocaleString(navigator.language, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
