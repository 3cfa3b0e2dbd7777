import {z} from 'zod';
import type {KeyValueStorage} from '../../shared/ports/storage';
import {throwStorageError} from '../api/appError';
import {accountKey} from '../storage/keys';
import {storedFormat} from '../storage/storedFormat';
import type {Notice} from './notices';
import {outboxEntrySchema, type OutboxEntry} from './outboxEntry';
import type {OutboxState} from './outboxSlice';

/**
 * Stores each tap's entries, and the notices that replace them, as one segment
 * under its own key. No value grows with the outbox, and a corrupt value affects
 * one tap. The caller runs one write at a time.
 */
export type OutboxDisk = {
  readState(): Promise<OutboxState>;
  hasEntry(entry: OutboxEntry): boolean;
  addEntries(entries: OutboxEntry[]): Promise<void>;
  replaceEntry(entry: OutboxEntry, notice: Notice | null): Promise<void>;
  removeNotice(noticeId: string): Promise<void>;
};

type Segment = {key: string; contents: OutboxState};

export const getOutboxKeyPrefix = (accountId: string): string =>
  accountKey(accountId, 'outbox/');

const format = storedFormat<OutboxState>();

const contentsSchema = z.object({
  entries: z.array(outboxEntrySchema),
  notices: z.array(z.object({id: z.string(), entry: outboxEntrySchema})),
});

const DAMAGE_NOTICE: Notice = {id: 'outboxDamaged', kind: 'outboxDamaged'};

const decodeContents = (text: string | null): OutboxState | undefined => {
  const contents = format.decode(text ?? '');
  return contentsSchema.safeParse(contents).success ? contents : undefined;
};

/** A notice has the clientId of the entry that it replaced. */
const listIds = ({entries, notices}: OutboxState): string[] => [
  ...entries.map(entry => entry.action.clientId),
  ...notices.map(notice => notice.id),
];

export const createOutboxDisk = (
  storage: KeyValueStorage,
  accountId: string,
): OutboxDisk => {
  const prefix = getOutboxKeyPrefix(accountId);
  const segmentsById = new Map<string, Segment>();
  /** Kept until their notice is dismissed: a later app version may decode them. */
  let undecodableKeys: string[] = [];
  let nextIndex = 0;

  const indexSegment = (segment: Segment): void =>
    listIds(segment.contents).forEach(id => segmentsById.set(id, segment));

  const writeSegment = async ({key, contents}: Segment): Promise<void> => {
    const writing =
      listIds(contents).length > 0
        ? storage.set(key, format.encode(contents))
        : storage.remove([key]);
    await writing.catch(throwStorageError);
  };

  const replaceItem = async (
    id: string,
    notice: Notice | null,
  ): Promise<void> => {
    const segment = segmentsById.get(id);
    if (!segment) {
      return;
    }
    const {entries, notices} = segment.contents;
    const updated: Segment = {
      key: segment.key,
      contents: {
        entries: entries.filter(entry => entry.action.clientId !== id),
        notices: notices.filter(other => other.id !== id).concat(notice ?? []),
      },
    };
    await writeSegment(updated);
    segmentsById.delete(id);
    indexSegment(updated);
  };

  return {
    readState: async () => {
      const indexes = (await storage.keys())
        .filter(key => key.startsWith(prefix))
        .map(key => Number(key.slice(prefix.length)))
        .sort((a, b) => a - b);
      const stored = await Promise.all(
        indexes.map(async index => {
          const key = `${prefix}${index}`;
          return {key, contents: decodeContents(await storage.get(key))};
        }),
      );
      nextIndex = (indexes.at(-1) ?? -1) + 1;

      const state: OutboxState = {entries: [], notices: []};
      for (const {key, contents} of stored) {
        if (contents) {
          indexSegment({key, contents});
          state.entries.push(...contents.entries);
          state.notices.push(...contents.notices);
        } else {
          undecodableKeys.push(key);
        }
      }
      if (undecodableKeys.length > 0) {
        state.notices.push(DAMAGE_NOTICE);
      }
      return state;
    },

    hasEntry: entry => segmentsById.has(entry.action.clientId),

    addEntries: async entries => {
      const key = `${prefix}${nextIndex}`;
      nextIndex += 1;
      const segment: Segment = {key, contents: {entries, notices: []}};
      await writeSegment(segment);
      indexSegment(segment);
    },

    replaceEntry: (entry, notice) => replaceItem(entry.action.clientId, notice),

    removeNotice: async noticeId => {
      if (noticeId === DAMAGE_NOTICE.id) {
        await storage.remove(undecodableKeys).catch(throwStorageError);
        undecodableKeys = [];
      } else {
        await replaceItem(noticeId, null);
      }
    },
  };
};
