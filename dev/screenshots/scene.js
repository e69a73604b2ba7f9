const { openPreview } = require('../tools/browser');
const { createOffice } = require('../tools/office');
const { enlargeText } = require('./largeText');

const SETTLE_MS = 500;
const ACTION_TIMEOUT_MS = 30_000;

function createSceneTools(page, server) {
  const translate = (key, values) => page.evaluate((args) => window.seabag.context.i18n.t(...args), [key, values]);
  return {
    page,
    server,
    office: createOffice(server),
    translate,
    openScreen: (name, params) => page.evaluate((args) => window.seabag.openScreen(...args), [name, params]),
    getResource: (name) => page.evaluate((resource) => window.seabag.getScope().cache.getData(resource), name),
    refresh: () => page.evaluate(() => window.seabag.getScope().refresh()),
    /** Presses the control whose name contains the translation of key. */
    press: async (key, role = 'button') =>
      page
        .getByRole(role, { name: await translate(key) })
        .last()
        .click(),
    fill: async (key, text) =>
      page
        .getByRole('textbox', { name: await translate(key) })
        .last()
        .fill(text),
    waitForText: async (key, values) =>
      page
        .getByText(await translate(key, values))
        .filter({ visible: true })
        .first()
        .waitFor(),
    async goOffline() {
      await page.route(`${server.url}/**`, (route) => route.abort());
      await page.evaluate(() => window.seabag.context.device.network.simulateChange(false));
    },
    /** Makes an API path never answer, for a loading state. */
    stallRoute: (apiPath) => page.route(`${server.url}/api/v1${apiPath}`, () => {}),
    failRoute: (apiPath, status = 500, code = 'server_error') =>
      page.route(`${server.url}/api/v1${apiPath}`, (route) => {
        const headers = { 'seabag-api': '1', 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };
        return route.fulfill({ status, headers, json: { code, message: code } });
      }),
  };
}

/** Signs in once per user and replays the reply, because the server limits the codes sent to an account. */
async function signIn({ page, server, sessions, email }) {
  if (!sessions.has(email)) {
    await page.request.post(`${server.url}/api/v1/auth/code`, { data: { email } });
    const data = { email, code: server.readSignInCode(email) };
    sessions.set(email, await (await page.request.post(`${server.url}/api/v1/auth/verify`, { data })).json());
  }
  await page.evaluate(async ({ token, user }) => {
    const { device, session, start } = window.seabag.context;
    await start();
    const encode = (value) => JSON.stringify({ formatVersion: 1, value });
    await device.secureStore.setItem('credential', encode({ token, issuedAt: Date.now() }));
    await device.keyValueStore.setItem('account', encode({ user, lastUpdatedAt: null }));
    await session.restore();
  }, sessions.get(email));
  await page.getByRole('tab').first().waitFor();
}

async function findAccessibilityProblems(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] }));
  return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 200)}`);
}

/**
 * A scene is { name, email?, height?, beforeSignIn?(tools), run?(tools) }. Without email it starts at Sign-in. With
 * email and no beforeSignIn, it starts at Home with every resource loaded. Resolves with { page, start }.
 */
async function openScene(scene, { browser, previewUrl, server, variant, sessions }) {
  const page = await openPreview({
    browser,
    previewUrl,
    apiUrl: server.url,
    viewport: {
      width: variant.width,
      height: (scene.height ?? (variant.width === 320 ? 640 : 800)) * (variant.fontScale ? 1.5 : 1),
    },
    deviceScaleFactor: 2,
    colorScheme: variant.colorScheme,
    locale: variant.language,
    timezoneId: 'Asia/Jakarta',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const tools = createSceneTools(page, server);

  async function start() {
    await page.getByRole('textbox').waitFor();
    await page.evaluate((fontScale) => window.seabag.setFontScale(fontScale), variant.fontScale ?? 1);
    await scene.beforeSignIn?.(tools);
    if (scene.email) {
      await signIn({ page, server, sessions, email: scene.email });
      await (scene.beforeSignIn ? null : tools.refresh());
    }
    await scene.run?.(tools);
  }

  return { page, start };
}

/** Resolves with the problems found. */
async function captureScene(scene, { imagePath, runsAxe, ...environment }) {
  const { page, start } = await openScene(scene, environment);
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  try {
    await start();
  } catch (error) {
    problems.push(error.message);
  }
  await page.waitForTimeout(SETTLE_MS);
  await (environment.variant.fontScale && page.evaluate(enlargeText, environment.variant.fontScale));
  await page.screenshot({ path: imagePath });
  problems.push(...(runsAxe ? await findAccessibilityProblems(page) : []));
  await page.context().close();
  return problems;
}

module.exports = { captureScene, openScene };
