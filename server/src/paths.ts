import path from 'node:path';

/** A file that ships beside the code. src/ and dist/ are equally deep. */
export const serverPath = (...segments: string[]): string =>
  path.join(__dirname, '..', ...segments);
