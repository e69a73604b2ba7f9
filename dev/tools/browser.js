// The preview in Chromium, for the preview test and the screenshot tool.
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');

const { chromium } = require('playwright-core');
const serveStatic = require('serve-static');
const which = require('which');

const { listenOnFreePort } = require('./ports');
const { ROOT_DIRECTORY } = require('./serverEnvironment');
const { createTemporaryDirectory } = require('./temporaryServer');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath });
}

/** Builds and serves the preview, unless PREVIEW_URL names one that is running. Resolves with { url, stop }. */
async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop() {} };
  }
  const outputDirectory = createTemporaryDirectory();
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { cwd: path.join(ROOT_DIRECTORY, 'dev'), env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1' } },
  );
  const serveFile = serveStatic(outputDirectory);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    stop() {
      server.closeAllConnections();
      server.close();
      fs.rmSync(outputDirectory, { recursive: true, force: true });
    },
  };
}

/** contextOptions are Playwright's. */
async function openPreview({ browser, previewUrl, apiUrl, ...contextOptions }) {
  const browserContext = await browser.newContext({ viewport: { width: 390, height: 844 }, ...contextOptions });
  await browserContext.addInitScript((url) => (window.seabagApiUrl = url), apiUrl);
  // Against a running preview, Metro's sockets would reload the page whenever a file is saved.
  await browserContext.routeWebSocket(/\/(hot|message)$/, () => {});
  const page = await browserContext.newPage();
  await page.goto(previewUrl, { timeout: 180_000 });
  return page;
}

module.exports = { launchBrowser, openPreview, servePreview };
