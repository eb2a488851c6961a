import { resolve } from "node:path";
import * as z from "zod";

const LOG_LEVELS = ["silent", "fatal", "error", "warn", "info", "debug", "trace"];

const MAKE_SECRET = 'as from: echo "whsec_$(openssl rand -base64 32)"';
const webAddress = z.url({
  protocol: /^https?$/,
  error: "must be an http:// or https:// address",
  abort: true,
});

const settingsSchema = z.object({
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional(),
  OTP_WEBHOOK_URL: webAddress.optional(),
  EVENTS_WEBHOOK_URL: webAddress.optional(),
  EVENTS_WEBHOOK_SECRET: z
    .string()
    .trim()
    .regex(
      /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)?$/,
      `must be whsec_ and at least 24 bytes in base64, ${MAKE_SECRET}`,
    )
    .optional(),
  // The web app's address is the one that people have at hand.
  PUBLIC_URL: webAddress
    .transform((address) => new URL(address))
    .refine(
      ({ pathname }) => /^\/(app\/?)?$/.test(pathname),
      "must have no path, like https://partners.example.com",
    )
    .transform(({ origin }) => origin)
    .optional(),
  RERA_NUMBER_RULE: z
    .enum(["standard", "extended"], "must be standard or extended")
    .default("standard"),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: "must look like https://key@host/project" })
    .regex(/^https?:\/\/\w+@[^/]+\/(.+\/)?\d+$/, "must look like https://key@host/project")
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: "must be addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8",
        }),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
    .default("warn"),
  REQUESTS_PER_MINUTE: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, "must be a whole number above zero")
    .transform(Number)
    .default(12_000),
});

/** Reads the settings from environment variables, where an empty one counts as unset. */
export const readSettings = (environment) => {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join("\n"));
  }
  const { EVENTS_WEBHOOK_URL: url, EVENTS_WEBHOOK_SECRET: secret } = data;
  if (url && !secret)
    throw new Error(`EVENTS_WEBHOOK_SECRET must be set with EVENTS_WEBHOOK_URL, ${MAKE_SECRET}`);
  return {
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    otpWebhookUrl: data.OTP_WEBHOOK_URL,
    eventsWebhook: url && { url, secret },
    publicUrl: data.PUBLIC_URL,
    reraNumberRule: data.RERA_NUMBER_RULE,
    sentryDsn: data.SENTRY_DSN,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
  };
};
