const NOT_FOR_PHONES = /^(dev|test|server)\/|^(src|domain)\/.*\.test\.tsx?$/;

/** Picks the files that no release bundle may hold. */
export const unshippable = (sources: string[]): string[] => {
  if (!sources.includes('index.js')) {
    throw new Error(
      'The source map does not list files from the project root.',
    );
  }
  return sources.filter(source => NOT_FOR_PHONES.test(source));
};
