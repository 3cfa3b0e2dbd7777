/** Where accounts and phones are, unless a journey says otherwise. */
export const HOME_ZONE = 'Europe/London';
