import { Command, Option } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };

/** Declares every command. Each loads its code only when run, so that `convert` never pays for the server. */
export function createProgram(): Command {
  const program = new Command('scuba-social').description(manifest.description).version(manifest.version);

  program
    .command('serve')
    .description('run the server and the web app (settings: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL)')
    .action(async () => (await import('./commands/serve.ts')).serve());

  program
    .command('convert')
    .description('read logbook files, or zips of them, and print their dives in another format')
    .argument('<files...>', 'UDDF, Subsurface, FIT, Suunto JSON, DL7, MacDive, Shearwater or CSV')
    .addOption(new Option('--to <format>', 'what to print').choices(['json', 'uddf', 'csv']).default('json'))
    .addOption(new Option('--date-order <order>', 'how to read a date like 03/04/2025').choices(['dmy', 'mdy', 'ymd']))
    .addOption(new Option('--units <units>', 'for spreadsheet columns that show none').choices(['metric', 'imperial']))
    .option(
      '--column <Header=field>',
      'what a spreadsheet column holds, such as "Tiefe=maxDepth"; repeatable',
      (choice, earlier: string[] = []) => [...earlier, choice],
    )
    .option('--computer <model>', 'read each file as one raw dive of this computer, such as "Shearwater Teric"')
    .action(async (files, options) => (await import('./commands/convert.ts')).convert(files, options));

  program
    .command('directory')
    .description('manage the directory of dive sites and species')
    .command('import')
    .description('merge sites and species into the directory (settings: DATA_DIR, DATABASE_URL)')
    .argument('<files...>', "Overpass JSON, GeoJSON, CSV, GBIF's species list, or JSON lists of sites and species")
    .option('--credit <text>', 'the line to show for these files under Data sources')
    .option('--credit-url <url>', 'where that line links to')
    .action(async (files, options) => (await import('./commands/directory-import.ts')).directoryImport(files, options));

  const moderator = program.command('moderator').description('manage moderators (settings: DATA_DIR, DATABASE_URL)');
  moderator
    .command('add')
    .description('make an account a moderator')
    .argument('<email>')
    .action(async (email) => (await import('./commands/moderator.ts')).changeModerator(email, 'add'));
  moderator
    .command('remove')
    .description('make a moderator an ordinary account again')
    .argument('<email>')
    .action(async (email) => (await import('./commands/moderator.ts')).changeModerator(email, 'remove'));

  const page = program
    .command('page')
    .description('manage the terms, rules, privacy and contact pages (settings: DATA_DIR, DATABASE_URL)');
  page
    .command('show')
    .description("print a page's text")
    .argument('<name>', 'terms, rules, privacy or contact')
    .action(async (name) => (await import('./commands/page.ts')).showPage(name));
  page
    .command('set')
    .description('replace a page with the text in a file')
    .argument('<name>', 'terms, rules, privacy or contact')
    .argument('<file>', 'plain text, with "# " before a heading and "- " before a list item')
    .action(async (name, file) => (await import('./commands/page.ts')).setPage(name, file));

  program
    .command('backup')
    .description("copy the database and the photos into a new folder, also while serving (settings: the server's)")
    .argument('<folder>')
    .action(async (folder) => (await import('./commands/backup.ts')).backup(folder));

  program
    .command('restore')
    .description("put a backup back, and list the payments taken since (settings: the server's)")
    .argument('<folder>')
    .option('--replace', 'allow it on a database that has accounts, losing all that happened since the backup')
    .action(async (folder, options) => (await import('./commands/backup.ts')).restore(folder, options));

  program
    .command('after-restore')
    .description(
      "after PostgreSQL's own recovery: have devices give back their dives, and list the payments taken since",
    )
    .argument('<time>', 'what the database went back to, such as 2027-01-31T08:00:00Z')
    .action(async (time) => (await import('./commands/backup.ts')).afterRestore(time));

  return program;
}
