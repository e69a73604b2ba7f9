const fs = require('node:fs');

const { isListening } = require('./ports');
const { PYTHON_PATH, REDIS_URL } = require('./serverEnvironment');

/** Resolves with one line that names the first missing prerequisite of the server, or with null. */
async function findMissingPrerequisite() {
  if (!fs.existsSync(PYTHON_PATH)) {
    return "The server's packages are missing: run `poetry -C server install`.";
  }
  const { hostname, port, host } = new URL(REDIS_URL);
  if (!(await isListening(Number(port || 6379), hostname))) {
    return `Redis is not running at ${host}: start it, or set REDIS_URL.`;
  }
  return null;
}

module.exports = { findMissingPrerequisite };
