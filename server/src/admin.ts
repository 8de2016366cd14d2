import {emailSchema} from '@samewhere/contract';
import {grantAdminRole, setRole} from './features/auth/roles';
import {importCities} from './features/cities/importCities';
import {loadDatabaseUrl} from './infrastructure/config';
import {
  createDatabase,
  type Database,
} from './infrastructure/database/database';
import {migrateDatabase} from './infrastructure/database/migrate';

const USAGE = `Usage:
  npm run admin -- grant <email>
  npm run admin -- revoke <email>
  npm run admin -- import-cities <cities.txt> [admin1CodesASCII.txt]`;

type Command = (
  database: Database,
  argument: string,
  optionalArgument?: string,
) => Promise<string>;

function parseEmail(text: string) {
  const {data: email} = emailSchema.safeParse(text);
  if (!email) {
    throw new Error(`email must be one e-mail address, received "${text}"`);
  }
  return email;
}

const runGrant: Command = async (database, text) => {
  const email = parseEmail(text);
  const {isNewAccount} = await grantAdminRole(database, email);
  return isNewAccount
    ? `${email} had no account. It is an admin from its first sign-in.`
    : `${email} is now an admin.`;
};

const runRevoke: Command = async (database, text) => {
  const email = parseEmail(text);
  if (!(await setRole(database, email, 'user'))) {
    throw new Error(`no account with email=${email}`);
  }
  return `${email} is no longer an admin.`;
};

const runCityImport: Command = async (database, citiesPath, regionsPath) => {
  const {importedCount, unknownTimezoneCount} = await importCities(
    database,
    citiesPath,
    regionsPath,
  );
  return `Imported ${importedCount} cities; skipped ${unknownTimezoneCount} whose time zone PostgreSQL does not know.`;
};

const COMMANDS = new Map([
  ['grant', runGrant],
  ['revoke', runRevoke],
  ['import-cities', runCityImport],
]);

async function runCommandLine([
  commandName = '',
  argument,
  optionalArgument,
]: string[]) {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand || !argument) {
    throw new Error(USAGE);
  }
  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl, console);
  return runCommand(database, argument, optionalArgument).finally(
    database.closePool,
  );
}

await runCommandLine(process.argv.slice(2)).then(
  console.log,
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
