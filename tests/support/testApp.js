import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { addDays, DATE_FORMAT, getWallTime } from '../../src/lib/dates';
import { openScreen } from '../../src/lib/routes';
import { createAppContext } from '../../src/runtime/createAppContext';
import { startLink } from './link';
import { createTestDevice, DATE_PICKER_LABEL } from './testDevice';

const cleanUps = [];

// The app changes state whenever the real server answers, which act cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

/** The date on the test phone and the test server, which both run in UTC. */
export function getDateFromToday(dayCount = 0) {
  return addDays(getWallTime(Date.now(), 0).format(DATE_FORMAT), dayCount);
}

/** Waits for the enabled control whose name matches (a string exactly, or a pattern), and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDate(label, date) {
  await press(new RegExp(`^${label}, `));
  await fill(DATE_PICKER_LABEL, date);
}

/** Renders the whole app on a test device, connected to the server through a link. It stops after the test. */
export async function launchApp(server, { device = createTestDevice(), link: existingLink } = {}) {
  const link = existingLink ?? (await startLink(server.url));
  if (!existingLink) {
    cleanUps.push(link.stop);
  }
  const context = createAppContext({ device, apiUrl: link.url });
  const navigationRef = createNavigationContainerRef();
  const { unmount } = render(<App context={context} navigationRef={navigationRef} />);
  const getScope = () => context.session.store.getState().scope;
  let stopping;

  function stop() {
    if (!stopping) {
      unmount();
      stopping = context.stop();
    }
    return stopping;
  }

  cleanUps.push(stop);
  await waitFor(() => expect(context.session.store.getState().status).not.toBe('loading'));

  return {
    context,
    device,
    link,
    navigationRef,
    getScope,
    stop,

    async openScreen(name, params) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      const { featureFlags } = getScope().accountStore.getState().user;
      act(() => openScreen(navigationRef, { name, params, featureFlags }));
    },

    goBack: () => act(() => navigationRef.goBack()),

    /** Resolves when the outbox is idle and the cache is current. */
    async synchronize() {
      await getScope().outbox.sendPendingItems();
      await getScope().refresh();
    },

    goOffline() {
      link.setFault(() => 'dropRequest');
      link.cutConnections();
      act(() => device.network.simulateChange(false));
    },

    goOnline() {
      link.setFault(() => null);
      act(() => device.network.simulateChange(true));
    },

    /** Stops the app and launches a new one on the same device and link. */
    async restart() {
      await stop();
      return launchApp(server, { device, link });
    },
  };
}

/** Launches the app, signs the user in without the sign-in screen, and waits until every resource is cached. */
export async function launchSignedInApp(server, { email }, options) {
  const app = await launchApp(server, options);
  await app.context.session.requestCode(email);
  await app.context.session.signIn({ email, code: server.readSignInCode(email) });
  await app.synchronize();
  await waitFor(() => expect(app.navigationRef.isReady()).toBe(true));
  return app;
}
