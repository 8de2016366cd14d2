// Prints the settings that the Podfile and app/build.gradle read, as JSON.
import {existsSync} from 'node:fs';
import path from 'node:path';

const environmentFilePath = path.join(import.meta.dirname, '../.env');
if (existsSync(environmentFilePath)) {
  process.loadEnvFile(environmentFilePath);
}

const {EXPO_PUBLIC_SERVER_URL: serverUrl = '', APPLE_TEAM_ID = ''} =
  process.env;
if (!/^https?:\/\/./.test(serverUrl)) {
  console.error(
    `EXPO_PUBLIC_SERVER_URL must be an http(s) URL, received "${serverUrl}". Set it in mobile/.env; see mobile/.env.example.`,
  );
  process.exit(1);
}

console.log(
  JSON.stringify({
    linkHost: new URL(serverUrl).hostname,
    appleTeamId: APPLE_TEAM_ID,
  }),
);
