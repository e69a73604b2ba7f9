// The real server on a free loopback port with its own database, for tests, screenshots and benchmarks.
const { execFile, spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');

const { createServerEnvironment, PYTHON_PATH, SERVER_DIRECTORY } = require('./serverEnvironment');

const START_TIMEOUT_MS = 90_000;
const ADDRESS_PATTERN = /running on (http:\/\/[\d.:]+) /;
const KEY_FILE_NAME = 'integration-key';
const DELETE_REDIS_KEYS_SCRIPT = `
import os, redis
client = redis.from_url(os.environ["REDIS_URL"], socket_timeout=2)
for key in client.scan_iter(os.environ["REDIS_KEY_PREFIX"] + "*"):
    client.delete(key)
`;

const createTemporaryDirectory = () => fs.mkdtempSync(path.join(os.tmpdir(), 'seabag-'));

async function runPython(args, environment) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
  return (await promisify(execFile)(PYTHON_PATH, args, options)).stdout;
}

/** Resolves with a directory that holds a migrated database and an integration key, for startServer to copy. */
async function createTemplateDirectory({ hasDemoCompany = false } = {}) {
  const directory = createTemporaryDirectory();
  const runCommand = (...args) => runPython(['manage.py', ...args], createServerEnvironment(directory));
  await runCommand('migrate');
  const output = await runCommand('create_integration_key', 'office');
  fs.writeFileSync(path.join(directory, KEY_FILE_NAME), output.trim().split('\n').at(-1));
  if (hasDemoCompany) {
    await runCommand('load_demo_company');
  }
  return directory;
}

/** Starts a Python process. stop kills it at once, as a crash would. */
async function startProcess(args, environment, isReady) {
  const child = spawn(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } });
  const exit = once(child, 'exit');
  let output = '';
  [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (output += chunk)));

  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!isReady(output)) {
    if (child.exitCode !== null || performance.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`The process with args=${args.join(' ')} did not start:\n${output}`);
    }
    await sleep(100);
  }
  return {
    getOutput: () => output,
    async stop() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

async function startServer({ templateDirectory, hasWorker = false, environment: overrides }) {
  const directory = createTemporaryDirectory();
  fs.cpSync(templateDirectory, directory, { recursive: true });
  const mailDirectory = path.join(directory, 'mail');
  fs.mkdirSync(mailDirectory);
  const baseEnvironment = {
    ...createServerEnvironment(directory),
    EMAIL_URL: `filemail:///${mailDirectory}`,
    REDIS_KEY_PREFIX: `seabag-test-${randomUUID()}`,
  };
  const environment = { ...baseEnvironment, ...overrides };
  const processes = [];

  async function startTrackedProcess(args, isReady) {
    processes.push(await startProcess(['-m', ...args], environment, isReady));
    return processes.at(-1);
  }

  // The solo pool runs jobs in the one process that stop kills.
  const startWorker = () =>
    startTrackedProcess(
      'celery -A config worker --pool solo --loglevel info --without-mingle --without-gossip'.split(' '),
      (output) => output.includes(' ready.'),
    );
  const [api, worker] = await Promise.all([
    startTrackedProcess(
      'uvicorn config.asgi:application --port 0 --ws-ping-interval 55 --ws-ping-timeout 55'.split(' '),
      (output) => ADDRESS_PATTERN.test(output),
    ),
    hasWorker ? startWorker() : null,
  ]);

  /** Returns the mails sent to the address, oldest first. */
  function readMails(email) {
    return fs
      .readdirSync(mailDirectory)
      .map((name) => path.join(mailDirectory, name))
      .sort((first, second) => fs.statSync(first).mtimeMs - fs.statSync(second).mtimeMs)
      .flatMap((file) => fs.readFileSync(file, 'utf8').split('-'.repeat(79)))
      .filter((mail) => mail.includes(`\nTo: ${email}\n`));
  }

  return {
    url: api.getOutput().match(ADDRESS_PATTERN)[1],
    integrationKey: fs.readFileSync(path.join(directory, KEY_FILE_NAME), 'utf8'),
    api,
    worker,
    startWorker,
    readMails,
    readSignInCode: (email) =>
      readMails(email)
        .at(-1)
        ?.match(/^\d{6}$/m)[0],
    runCommand: (...args) => runPython(['manage.py', ...args], environment),

    async stop() {
      await Promise.all(processes.map((child) => child.stop()));
      await runPython(['-c', DELETE_REDIS_KEYS_SCRIPT], baseEnvironment);
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
}

module.exports = { createTemplateDirectory, createTemporaryDirectory, startServer };
