const fs = require('node:fs');

module.exports = function removeServerTemplate() {
  fs.rmSync(process.env.SEABAG_TEMPLATE_DIRECTORY, { recursive: true, force: true });
};
