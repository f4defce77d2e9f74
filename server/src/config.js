import { readFileSync } from 'node:fs';
import { LIMITS } from '@ambervial/domain/limits';
import { z } from 'zod';

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(3),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(LIMITS.requestsPerMinute),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .refine(
    settings =>
      (settings.TLS_CERT_FILE && settings.TLS_KEY_FILE) ||
      (settings.TRUST_PROXY && !settings.TLS_CERT_FILE),
    {
      path: ['TLS_CERT_FILE'],
      message:
        'and TLS_KEY_FILE must both be set, unless TRUST_PROXY names the proxy that ends TLS',
    },
  );

/** Reads the settings from the environment, or throws one line that names each wrong one. */
export const readConfig = env => {
  const filledIn = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data: settings, error } = settingsSchema.safeParse(filledIn, {
    error: issue => (issue.input === undefined ? 'is not set' : 'is not valid'),
  });
  if (error) {
    throw new Error(error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('; '));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    mail: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
    host: settings.HOST,
    port: settings.PORT,
    tls: settings.TLS_CERT_FILE && {
      cert: readFileSync(settings.TLS_CERT_FILE),
      key: readFileSync(settings.TLS_KEY_FILE),
    },
    trustProxy: settings.TRUST_PROXY ?? false,
    httpsOnly: true,
    requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    logLevel: settings.LOG_LEVEL,
  };
};
