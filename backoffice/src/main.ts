import {program} from 'commander';
import {renderClipsCommand} from './verbs/renderClips';

// Each verb is imported when it runs, so that none waits for the libraries of the others.
program.name('backoffice').description("The content editor's commands.");

program
  .command('convert')
  .description('Convert PDFs, saved web pages, photos or text, and print a line of JSON for each.')
  .argument('<files...>')
  .action(async (files: string[]) => (await import('./verbs/convert')).convert(files));

program
  .command('count')
  .description('count the stitches of rows given as JSON lines on standard input')
  .action(async () => (await import('./verbs/count')).count());

const render = program
  .command('render')
  .description('Render clips, covers, swatches or lesson results into content/.')
  .addCommand(renderClipsCommand);

for (const [pictures, source] of [
  ['covers', 'pattern'],
  ['swatches', 'tutorial'],
  ['results', 'lesson'],
] as const) {
  render
    .command(pictures)
    .description(
      `Draw the ${pictures} that are missing or stale, and print a line of JSON for each.`,
    )
    .argument('[files...]', `${source} files; all of them if none is named`)
    .option('--draft', 'draw them small and quickly, outside content/')
    .option('--sheet <file>', 'also lay them out on a contact sheet, as a JPEG')
    .action(async (files: string[], options) =>
      (await import('./verbs/renderPictures')).renderPictures(pictures, files, options),
    );
}

program
  .command('check')
  .description('Check pattern, tutorial or lesson files, or with none named, the whole catalogue.')
  .argument('[files...]')
  .action(async (files: string[]) => (await import('./verbs/check')).check(files));

program
  .command('publish')
  .description('Make the catalogue at DATABASE_URL and MEDIA_DIR equal to content/.')
  .action(async () => (await import('./verbs/publish')).publish());

program
  .command('export')
  .description('Print the catalogue as a first publish would write it today.')
  .action(async () => (await import('./verbs/export')).exportCatalogue());

program
  .command('fetch-model')
  .description("Download the recogniser's backbone into MODEL_DIR.")
  .action(async () => (await import('./verbs/fetchModel')).fetchModel());

program
  .command('identify')
  .description('Name the stitch in each photo, as a line of JSON.')
  .argument('<files...>')
  .action(async (files: string[]) => (await import('./verbs/identify')).identify(files));

program
  .command('train')
  .description("Train the recogniser's head on labelled photos and rendered swatches.")
  .argument('<folder>', 'holds one folder of photos for each stitch')
  .action(async (folder: string) => (await import('./verbs/train')).train(folder));

await program.parseAsync().catch((error: Error) => program.error(error.message));
