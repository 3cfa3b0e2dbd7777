import {Client} from 'pg';

export type SavedClock = {
  offsetMs: number;
  save(offsetMs: number): Promise<unknown>;
};

/** Kept beside the data, which would lie in the future if the clock fell back. */
export const openSavedClock = async (
  databaseUrl: string,
): Promise<SavedClock> => {
  const query = async (text: string, values?: number[]) => {
    const client = new Client(databaseUrl);
    await client.connect();
    return client.query(text, values).finally(() => client.end());
  };

  await query(`
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::float8 as offset_ms`);
  const {rows} = await query('select offset_ms from dev.clock');

  return {
    offsetMs: rows[0].offset_ms,
    save: offsetMs => query('update dev.clock set offset_ms = $1', [offsetMs]),
  };
};
