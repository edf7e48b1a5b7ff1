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

program
  .command('render')
  .description('Render clips or covers into content/.')
  .addCommand(renderClipsCommand);

await program.parseAsync();
