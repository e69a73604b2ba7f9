// npm run dev: prepares the database, then runs every process until Ctrl-C.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { concurrently } = require('concurrently');

const logins = require('./logins.json');
const { isListening } = require('./tools/ports');
const { findMissingPrerequisite } = require('./tools/prerequisites');
const { createServerEnvironment, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./tools/serverEnvironment');

const STATE_DIRECTORY = path.join(__dirname, '.state');
const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

async function findBusyPort() {
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isListening(port)) {
      return `Port ${port} is in use: free it, or set ${name}.`;
    }
  }
  return null;
}

function getLanAddress() {
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

function printSummary(lanAddress) {
  console.log(`
Seabag
  Preview      http://localhost:${PORTS.PREVIEW_PORT}
  Phone        http://${lanAddress}:${PORTS.METRO_PORT} (enter it in a development build)
  API          http://localhost:${PORTS.API_PORT}/api/v1
  Admin        http://localhost:${PORTS.API_PORT}/admin/ (${logins.admin.username} / ${logins.admin.password})
  Samples      dev/samples/ holds documents to upload

Test logins. The sign-in code appears in this terminal.
${logins.crew.map(({ email, description }) => `  ${email.padEnd(24)} ${description}`).join('\n')}
`);
}

async function main() {
  const problem = (await findMissingPrerequisite()) ?? (await findBusyPort());
  if (problem) {
    console.error(problem);
    process.exit(1);
  }

  const lanAddress = getLanAddress();
  const serverEnvironment = {
    ...createServerEnvironment(STATE_DIRECTORY),
    DEBUG: 'true',
    ALLOWED_HOSTS: `localhost,127.0.0.1,${lanAddress}`,
    REDIS_KEY_PREFIX: `seabag-dev-${PORTS.API_PORT}`,
  };
  fs.mkdirSync(STATE_DIRECTORY, { recursive: true });
  for (const args of [['migrate', '--verbosity', '0'], ['load_demo_company']]) {
    const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...serverEnvironment }, stdio: 'inherit' };
    execFileSync(PYTHON_PATH, ['manage.py', ...args], options);
  }
  printSummary(lanAddress);

  const describeServerProcess = (name, command) => ({
    name,
    command: `${path.relative(SERVER_DIRECTORY, PYTHON_PATH)} -m ${command}`,
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
  });
  const describeExpoProcess = (name, args, apiHost) => ({
    name,
    command: `npx expo start ${args} --offline`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: `http://${apiHost}:${PORTS.API_PORT}`, EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
  });
  const { result } = concurrently(
    [
      describeServerProcess(
        'api',
        `uvicorn config.asgi:application --host 0.0.0.0 --port ${PORTS.API_PORT} --reload --no-access-log`,
      ),
      describeServerProcess('worker', 'celery -q -A config worker --pool solo'),
      describeServerProcess(
        'scheduler',
        `celery -q -A config beat --schedule "${path.join(STATE_DIRECTORY, 'schedule')}"`,
      ),
      describeExpoProcess('metro', `--dev-client --port ${PORTS.METRO_PORT}`, lanAddress),
      describeExpoProcess('preview', `dev --web --port ${PORTS.PREVIEW_PORT}`, 'localhost'),
    ],
    { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
}

main();
