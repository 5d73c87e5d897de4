import { existsSync } from 'node:fs';

import { SetupError } from './setupError';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  publicUrl: string;
  supportEmail: string;
  /** How many reverse proxies stand in front. Only that many forwarded addresses are believed. */
  trustedProxies: number;
}

type Environment = Record<string, string | undefined>;

const isUrl = (protocol: RegExp) => (value: string) =>
  URL.canParse(value) && protocol.test(new URL(value).protocol);
const isWhole = (min: number, max: number) => (value: string) =>
  /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;
const hasAddress = (value: string) => /[^\s@]+@[^\s@]+/.test(value);

const RULES = {
  DATABASE_URL: [isUrl(/^postgres(ql)?:$/), 'postgres://user:password@host:5432/database'],
  DATABASE_POOL_SIZE: [isWhole(2, 500), 'a number from 2 to 500'],
  HOST: [(value) => /^[\w.:-]+$/.test(value), 'an address to listen on, such as 0.0.0.0'],
  PORT: [isWhole(0, 65_535), 'a port number'],
  PUBLIC_URL: [isUrl(/^https?:$/), 'the address that members open, such as https://example.com'],
  SMTP_URL: [isUrl(/^smtps?:$/), 'smtp://user:password@host:587'],
  MAIL_FROM: [hasAddress, 'an email address'],
  SUPPORT_EMAIL: [hasAddress, 'an email address'],
  FILES_DIR: [() => true, 'a folder for uploads'],
  TRUSTED_PROXIES: [isWhole(0, 10), 'the number of reverse proxies in front of the server'],
} satisfies Record<string, [(value: string) => boolean, string]>;

/** The process's environment, with `.env` filling in what it lacks. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Reads the named settings, and stops with the name of every one that is missing or malformed. */
export function requireSettings<Name extends keyof typeof RULES>(
  environment: Environment,
  names: Name[],
): Record<Name, string> {
  const values = {} as Record<Name, string>;
  const faults: string[] = [];
  for (const name of names) {
    const [isValid, expected] = RULES[name];
    const value = environment[name]?.trim();
    if (value && isValid(value)) values[name] = value;
    else faults.push(`${name} is ${value ? 'malformed' : 'missing'}. Set it to ${expected}.`);
  }
  if (faults.length > 0) throw new SetupError(faults.join('\n'));
  return values;
}

export function readProductionSettings(environment: Environment) {
  const values = requireSettings(
    {
      DATABASE_POOL_SIZE: '10',
      TRUSTED_PROXIES: '0',
      HOST: '127.0.0.1',
      PORT: '4000',
      ...environment,
    },
    Object.keys(RULES) as (keyof typeof RULES)[],
  );
  const settings: Settings = {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: Number(values.DATABASE_POOL_SIZE),
    host: values.HOST,
    port: Number(values.PORT),
    publicUrl: values.PUBLIC_URL,
    supportEmail: values.SUPPORT_EMAIL,
    trustedProxies: Number(values.TRUSTED_PROXIES),
  };
  return {
    settings,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    filesDir: values.FILES_DIR,
  };
}
