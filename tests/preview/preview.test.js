const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { passport } = require('../../dev/samples/samples.json');
const { launchBrowser, openPreview, servePreview } = require('../../dev/tools/browser');
const { createOffice } = require('../../dev/tools/office');
const { createTemplateDirectory, startServer } = require('../../dev/tools/temporaryServer');

const ACTION_TIMEOUT_MS = 90_000;

test('in the browser preview, a seafarer signs in, uploads a passport and confirms it', async (context) => {
  const [preview, templateDirectory] = await Promise.all([servePreview(), createTemplateDirectory()]);
  context.after(() => preview.stop());
  context.after(() => fs.rmSync(templateDirectory, { recursive: true }));
  const server = await startServer({ templateDirectory, hasWorker: true });
  context.after(() => server.stop());
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const office = createOffice(server);
  const { email } = await office.createUser();
  const page = await openPreview({ browser, previewUrl: preview.url, apiUrl: server.url, locale: 'en' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const press = (name, role = 'button') => page.getByRole(role, { name }).last().click();

  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  const codeInput = page.getByRole('textbox', { name: /code/i });
  await codeInput.waitFor();
  await codeInput.fill(server.readSignInCode(email));
  await press('Documents', 'tab');
  await press('Add a document');
  await press('Document type');
  await press('Passport', 'radio');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press('Photos')]);
  await fileChooser.setFiles(passport.files.map((name) => path.join(__dirname, '../../dev/samples', name)));
  await press('Upload 2 pages');
  await press('Confirm and send to the office');
  await page.getByText('The office is checking this').waitFor();

  const { results: events } = await office.sendRequest('GET', '/events');
  assert.deepEqual(
    events.map(({ data }) => data.extracted),
    [passport.values],
  );
});
