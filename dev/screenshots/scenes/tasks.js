const email = 'rizky@example.com';
const openTasks = ({ openScreen }) => openScreen('Tasks');

async function openForm({ getResource, openScreen }, title) {
  const form = (await getResource('forms')).find(({ template }) => template.title.startsWith(title));
  await openScreen('Task', { formId: form.id });
}

async function drawSignature({ page, press }) {
  await press('tasks.signature.tapToSign');
  await page.locator('canvas').hover();
  const { x, y, width, height } = await page.locator('canvas').boundingBox();
  const getPoint = (step) => [
    x + width * (0.2 + step / 70 + 0.05 * Math.cos(step / 1.3)),
    y + height * (0.55 - 0.3 * Math.exp(-step / 20) * Math.sin(step / 1.3)),
  ];
  await page.mouse.move(...getPoint(0));
  await page.mouse.down();
  for (let step = 1; step < 42; step += 1) {
    await page.mouse.move(...getPoint(step));
  }
  await page.mouse.up();
}

const scenes = [
  { name: 'list', email, run: openTasks },
  {
    name: 'submit-blocked',
    email,
    height: 1100,
    async run(tools) {
      await openForm(tools, 'Pre-joining');
      await drawSignature(tools);
      await tools.press('common.done');
      await tools.press('tasks.attestation', 'checkbox');
      await tools.fill('tasks.signerName', 'Rizky Pratama');
      await tools.press('tasks.submit');
      await tools.waitForText('fieldErrors.required');
    },
  },
  {
    name: 'first-invalid-field',
    email,
    height: 560,
    async run(tools) {
      await openForm(tools, 'Pre-joining');
      await tools.press('tasks.submit');
      await tools.waitForText('fieldErrors.required');
    },
  },
  {
    name: 'signing',
    email,
    async run(tools) {
      await openForm(tools, 'Pre-joining');
      await drawSignature(tools);
    },
  },
  {
    name: 'signing-empty',
    email,
    async run(tools) {
      await openForm(tools, 'Pre-joining');
      await tools.press('tasks.signature.tapToSign');
      await tools.press('common.done');
      await tools.waitForText('tasks.signature.empty');
    },
  },
  { name: 'returned', email, run: (tools) => openForm(tools, 'Uniform') },
  { name: 'accepted', email, run: (tools) => openForm(tools, 'Bank') },
  { name: 'submitted', email, run: (tools) => openForm(tools, 'Drug') },
  {
    name: 'submitted-offline',
    email,
    async run(tools) {
      await tools.goOffline();
      await openForm(tools, 'Drug');
    },
  },
  {
    name: 'waiting',
    email,
    async run(tools) {
      await tools.goOffline();
      await openForm(tools, 'Uniform');
      await tools.press('tasks.submit');
      await tools.waitForText('tasks.waitingHelp');
    },
  },
  {
    name: 'refused',
    email,
    async run(tools) {
      await tools.failRoute('/forms/*/submit', 409, 'stale_revision');
      await openForm(tools, 'Uniform');
      await tools.press('tasks.submit');
      await tools.waitForText('errors.stale_revision');
    },
  },
  { name: 'long-title', email: 'maria@example.com', run: (tools) => openForm(tools, 'Mid-contract') },
  { name: 'empty', email: 'budi@example.com', run: openTasks },
  { name: 'loading', email, beforeSignIn: ({ stallRoute }) => stallRoute('/forms'), run: openTasks },
  { name: 'error', email, beforeSignIn: ({ failRoute }) => failRoute('/forms'), run: openTasks },
];

module.exports = { scenes };
