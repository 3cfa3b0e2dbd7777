export const createFakeStorage = () => {
  const rows = new Map<string, string>();
  return {
    rows,
    getValues: jest.fn(async (_database, keys) =>
      keys.map(key => ({key, value: rows.get(key) ?? null})),
    ),
    setValues: async (_database, entries) =>
      entries.forEach(({key, value}) => rows.set(key, value)),
    removeValues: async (_database, keys) =>
      keys.forEach(key => rows.delete(key)),
    getKeys: async () => [...rows.keys()],
  };
};

export const createFakeKeychain = () => {
  const entries = new Map();
  return {
    entries,
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPasswordForOptions: async (options, username, password) => {
      entries.set(options.service, {options, username, password});
      return {service: options.service};
    },
    resetGenericPasswordForOptions: async ({service}) =>
      entries.delete(service),
  };
};

export const createFakeFiles = () => {
  const paths = new Set<string>();
  const listPathsUnder = directory =>
    [...paths].filter(path => path.startsWith(directory));
  return {
    paths,
    getConstants: () => ({CachesDirectoryPath: '/cache'}),
    exists: async directory => listPathsUnder(directory).length > 0,
    mkdir: async () => undefined,
    unlink: async directory =>
      listPathsUnder(directory).forEach(path => paths.delete(path)),
    onDownloadResumable: jest.fn(() => ({remove: jest.fn()})),
    stopDownload: jest.fn(),
    downloadFile: jest.fn(async ({toFile}) => {
      paths.add(toFile);
      return {statusCode: 200};
    }),
  };
};
