import signIn from './signIn.json';

export const en = {signIn};
