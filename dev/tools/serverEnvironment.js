const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

/** The variables of a development server that keeps its database and files in stateDirectory. */
function createServerEnvironment(stateDirectory) {
  return {
    DJANGO_SETTINGS_MODULE: 'development_settings',
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev', 'server'),
    PYTHONUNBUFFERED: '1',
    SECRET_KEY: 'development-only-key-development-only-key-development-only-key',
    COMPANY_NAME: 'Nusantara Crewing',
    DATABASE_URL: `sqlite:///${path.join(stateDirectory, 'seabag.sqlite3')}`,
    MEDIA_ROOT: path.join(stateDirectory, 'media'),
    EMAIL_URL: 'consolemail://',
    REDIS_URL,
  };
}

module.exports = { createServerEnvironment, PYTHON_PATH, REDIS_URL, ROOT_DIRECTORY, SERVER_DIRECTORY };
