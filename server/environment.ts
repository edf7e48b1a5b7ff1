import {z} from 'zod';

const required = (what: string) => z.string({error: `is not set. Give ${what}.`});
const address = (protocol: RegExp, example: string) =>
  required(`an address such as ${example}`).regex(protocol, `must look like ${example}.`);

const environmentSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  MEDIA_DIR: required('the folder for uploads and pictures'),
  MODEL_DIR: z.string().default('.data/model'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: required('the address that sign-in codes come from'),
  ROLE: z.enum(['api', 'worker', 'both'], 'must be api, worker or both.').default('both'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number.').int().min(0).max(65_535).default(4000),
  WORKERS: z.coerce.number('must be a number from 1 to 8.').int().min(1).max(8).default(1),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges.'),
      ),
    )
    .optional(),
});

/** Throws an error that names every setting that is missing or wrong. */
export function readEnvironment(variables: NodeJS.ProcessEnv) {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const {data, error} = environmentSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues.map(({path, message}) => `${String(path[0])} ${message}`).join('\n'),
  );
}
