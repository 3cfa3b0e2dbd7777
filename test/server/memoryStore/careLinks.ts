import type {
  CareLinkStore,
  StoredCareLink,
} from '../../../server/src/store/careLinkStore';
import {where, type Rows} from './rows';

export const involves = (link: StoredCareLink, personId: string) =>
  link.patientId === personId || link.caretakerId === personId;

const activeLinks = (rows: Rows) =>
  where(rows.careLinks, ({status}) => status === 'active');

export const findActiveLink = (
  rows: Rows,
  patientId: string,
  caretakerId: string,
) =>
  activeLinks(rows).find(
    link => link.patientId === patientId && link.caretakerId === caretakerId,
  );

export const createCareLinkStore = (rows: Rows): CareLinkStore => ({
  find: async id => rows.careLinks.get(id),
  findActive: async (patientId, caretakerId) =>
    findActiveLink(rows, patientId, caretakerId),
  listActive: async personId =>
    activeLinks(rows).filter(link => involves(link, personId)),
  listByPatients: async ids =>
    activeLinks(rows).filter(({patientId}) => ids.includes(patientId)),
  listByCaretakers: async ids =>
    activeLinks(rows).filter(({caretakerId}) => ids.includes(caretakerId)),
  findRevokedAt: async (patientId, caretakerId) => {
    const times = where(
      rows.careLinks,
      link => link.patientId === patientId && link.caretakerId === caretakerId,
    ).flatMap(({revokedAt}) => revokedAt ?? []);
    return times.length > 0 ? Math.max(...times) : null;
  },
  save: async link => {
    rows.careLinks.set(link.id, link);
  },
});
