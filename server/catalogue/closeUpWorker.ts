import {renderCloseUp, type Subject} from '@loopling/render/pictures';
import {writeWhole} from './files';

export default async function drawCloseUp({subject, path}: {subject: Subject; path: string}) {
  await writeWhole(path, await renderCloseUp(subject));
}
