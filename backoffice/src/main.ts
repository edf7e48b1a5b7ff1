import {program} from 'commander';

// Each verb is imported when it runs, so that none waits for the libraries of the others.
program.name('backoffice').description("The content editor's commands.");

await program.parseAsync();
