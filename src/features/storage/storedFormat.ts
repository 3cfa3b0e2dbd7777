import {z} from 'zod';

/** Turns the data of one version into that of the next. */
type Migration = (data: unknown) => unknown;

export type StoredFormat<Data> = {
  encode(data: Data): string;
  /** Undefined when the text is damaged or comes from a later app version. */
  decode(text: string): Data | undefined;
};

/** A format starts at version 1, and each migration adds a version. */
export const storedFormat = <Data>(
  migrations: Migration[] = [],
): StoredFormat<Data> => {
  const version = migrations.length + 1;
  const envelopeSchema = z.object({
    version: z.int().min(1).max(version),
    data: z.unknown(),
  });
  return {
    encode: data => JSON.stringify({version, data}),
    decode: text => {
      try {
        const stored = envelopeSchema.parse(JSON.parse(text));
        return migrations
          .slice(stored.version - 1)
          .reduce((data, migrate) => migrate(data), stored.data) as Data;
      } catch {
        return undefined;
      }
    },
  };
};
