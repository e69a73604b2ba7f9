const email = 'rizky@example.com';

/** Returns to the app after 16 minutes, and answers the phone's prompt with promptOutcome. */
async function lockApp({ page, waitForText }, promptOutcome) {
  await page.evaluate((outcome) => {
    const { appState, security } = window.seabag.context.device;
    const returnTimestampMs = Date.now() + 16 * 60_000;
    security.simulatePasscode(() => outcome);
    appState.simulateChange('background');
    Date.now = () => returnTimestampMs;
    appState.simulateChange('active');
  }, promptOutcome);
  await waitForText('lock.title');
}

const scenes = [
  { name: 'locked', email, run: (tools) => lockApp(tools, 'cancelled') },
  { name: 'failed', email, run: (tools) => lockApp(tools, 'failed') },
  {
    name: 'sign-out',
    email,
    async run(tools) {
      await tools.page.evaluate(() => window.seabag.getScope().drafts.set('example', {}));
      await lockApp(tools, 'cancelled');
      await tools.press('settings.signOut');
    },
  },
  {
    name: 'app-switcher',
    email,
    run: ({ page }) => page.evaluate(() => window.seabag.context.device.appState.simulateChange('inactive')),
  },
];

module.exports = { scenes };
