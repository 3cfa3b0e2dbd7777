import {timeOfDaySchema, timeZoneSchema} from '@dosewren/domain';
import {z} from 'zod';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const split = (separator: string) => (text: string) =>
  text
    .split(separator)
    .map(part => part.trim().toLowerCase())
    .filter(Boolean);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('postgresql://user:password@host:5432/dosewren'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .describe('smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('Dosewren <no-reply@example.com>'),
  SUPPORT_PHONE: z
    .string()
    .regex(/^\+?[\d ().-]{3,30}$/)
    .describe('+1 202 555 0142'),
  SUPPORT_TIME_ZONE: timeZoneSchema.describe('America/New_York'),
  SUPPORT_DAYS: z
    .string()
    .default('mon,tue,wed,thu,fri')
    .transform(text => split(',')(text).map(day => WEEKDAYS.indexOf(day)))
    .pipe(z.array(z.int().min(0)).min(1))
    .describe('mon,tue,wed,thu,fri,sat'),
  SUPPORT_HOURS: z
    .string()
    .default('09:00-17:00')
    .transform(split('-'))
    .pipe(z.tuple([timeOfDaySchema, timeOfDaySchema]))
    .describe('08:00-20:00'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('3000'),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform(split(','))
    .pipe(z.array(proxySchema))
    .describe('10.0.0.0/8'),
  REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .default(12_000)
    .describe('12000'),
  // Fastify's `trace` lines hold raw requests, so that level is not offered.
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info')
    .describe('warn'),
});
export type Environment = z.infer<typeof environmentSchema>;

/** Its message names every setting at fault, and quotes no value. */
export class BadSettings extends Error {}

export const readEnvironment = (variables: NodeJS.ProcessEnv): Environment => {
  const given = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = environmentSchema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const lines = Object.entries(environmentSchema.shape)
    .filter(([name]) => result.error.issues.some(({path}) => path[0] === name))
    .map(
      ([name, {description}]) =>
        `${name} is ${given[name] ? 'not valid' : 'not set'}. For example: ${description}`,
    );
  throw new BadSettings(lines.join('\n'));
};
