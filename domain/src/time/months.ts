import moment from 'moment';
import type {LocalDate} from '../model/primitives';
import {utcDateOf} from './dates';

export const startOfMonth = (date: LocalDate): LocalDate =>
  `${date.slice(0, 7)}-01`;

export const endOfMonth = (date: LocalDate): LocalDate =>
  utcDateOf(moment.utc(date).endOf('month').valueOf());

/** A day that the new month lacks becomes its last. */
export const addMonths = (date: LocalDate, months: number): LocalDate =>
  utcDateOf(moment.utc(date).add(months, 'months').valueOf());
