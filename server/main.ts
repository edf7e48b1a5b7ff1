import {createTransport} from 'nodemailer';
import {readEnvironment} from './environment';
import {createConverter} from './extraction';
import {faultCode} from './faults';
import {createRecogniser} from './identification/recogniser';
import {startServer} from './start';

const SMTP_TIMEOUTS = {connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000};

async function main() {
  const env = readEnvironment(process.env);
  const smtp = createTransport({url: env.SMTP_URL, ...SMTP_TIMEOUTS});
  const server = await startServer(
    {
      databaseUrl: env.DATABASE_URL,
      mediaDir: env.MEDIA_DIR,
      listen: env.ROLE === 'worker' ? null : {host: env.HOST, port: env.PORT},
      workers: env.ROLE === 'api' ? 0 : env.WORKERS,
      trustedProxies: env.TRUSTED_PROXIES,
    },
    {
      mailer: {send: mail => smtp.sendMail({...mail, from: env.MAIL_FROM})},
      converter: createConverter({workers: env.WORKERS}),
      recogniser: createRecogniser({modelDir: env.MODEL_DIR}),
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  server.context.log.info({role: env.ROLE, port: server.port}, 'Loopling is ready');
}

main().catch((error: Error) => {
  const away = faultCode(error) === 'server_unavailable';
  const reason = away ? 'PostgreSQL cannot be reached at DATABASE_URL.' : error.message;
  console.error(`Loopling cannot start.\n${reason}`);
  process.exit(1);
});
