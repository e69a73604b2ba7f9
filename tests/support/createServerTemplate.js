const { findMissingPrerequisite } = require('../../dev/tools/prerequisites');
const { createTemplateDirectory } = require('../../dev/tools/temporaryServer');

module.exports = async function createServerTemplate() {
  const problem = await findMissingPrerequisite();
  if (problem) {
    throw new Error(problem);
  }
  process.env.SEABAG_TEMPLATE_DIRECTORY = await createTemplateDirectory();
};
