import {resolve} from 'node:path';
import {applyMigrations, connect, withSchemaLock} from '@loopling/server/catalogue';
import {publishContent} from '../catalogue/publishContent';

export async function publish() {
  const [databaseUrl, mediaDir] = [process.env.DATABASE_URL, process.env.MEDIA_DIR];
  if (!databaseUrl || !mediaDir) throw new Error("Set DATABASE_URL and MEDIA_DIR to the server's.");
  const db = connect(databaseUrl);
  try {
    await withSchemaLock(db, () => applyMigrations(db));
    console.log(JSON.stringify(await publishContent({db, mediaDir: resolve(mediaDir)})));
  } finally {
    await db.$client.end();
  }
}
