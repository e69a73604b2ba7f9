import { screen, waitFor } from '@testing-library/react-native';

import { createCrewMember, waitForReadiness } from '../support/crewRecords';
import { getSamplePath } from '../support/media';
import { chooseDate, fill, getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ hasWorker: true });

const LOOP_TIMEOUT_MS = 120_000;

/** Returns a function that resolves with the next event of the office's feed, which must have expectedType. */
function createEventReader(office) {
  let cursorQuery = '';
  return (expectedType) =>
    waitFor(async () => {
      const { results, nextCursor } = await office.sendRequest('GET', `/events?limit=1${cursorQuery}`);
      expect(results).toMatchObject([{ type: expectedType }]);
      cursorQuery = `&after=${nextCursor}`;
      return results[0];
    });
}

async function uploadAndConfirmCertificate(app) {
  app.device.media.queueFiles(getSamplePath('certificate-of-competency.pdf'));
  await press('PDF');
  await press('Upload PDF');
  await screen.findByDisplayValue('6211845372N20326');
  await chooseDate('Expiry date', getDateFromToday(1500));
  await press('Confirm and send to the office');
  await screen.findByText(/The office is checking this/);
}

async function submitDeclaration(homeAirport) {
  await fill('Home airport', homeAirport);
  await press('I declare that my answers are true and complete.', 'checkbox');
  await fill('Type your full name', 'Rizky Pratama');
  await press('Submit');
  await screen.findByText(/ask the office to return the form/);
}

// Nothing here pulls to refresh or calls synchronize after launch: each decision must arrive through the socket.
test(
  'each decision of the office reaches the open app, and readiness rises to 100%',
  async () => {
    const { office } = server;
    const readNextEvent = createEventReader(office);
    const user = await createCrewMember(server);
    const putAssignment = (isDeclarationAccepted) =>
      user.putAssignment({
        externalId: 'assignment',
        readinessItems: [
          { label: 'Valid certificate', documentType: 'coc' },
          { label: 'Accepted declaration', met: isDeclarationAccepted },
        ],
      });
    await putAssignment(false);
    const template = await office.putRecord('form-templates', {
      title: 'Pre-joining declaration',
      fields: [{ key: 'home_airport', type: 'text', label: 'Home airport', required: true }],
    });
    await user.putRecord('form-assignments', {
      templateExternalId: template.externalId,
      kind: 'declaration',
      dueDate: getDateFromToday(5),
    });
    const app = await launchSignedInApp(server, user);
    await waitForReadiness(0);

    await press('Health');
    await press('Valid certificate');
    await uploadAndConfirmCertificate(app);
    const firstUpload = await readNextEvent('document.submitted');
    await app.openScreen('Home');
    await office.sendRequest('POST', `/documents/${firstUpload.recordId}/reject`, { reason: 'The stamp is cut off' });

    await press(/The stamp is cut off/);
    await press('Upload again');
    await uploadAndConfirmCertificate(app);
    const secondUpload = await readNextEvent('document.submitted');
    await app.openScreen('Home');
    await office.sendRequest('POST', `/documents/${secondUpload.recordId}/verify`);
    await waitForReadiness(50);

    await press('Tasks: 1, to do');
    await press(/Pre-joining declaration/);
    await submitDeclaration('Makasar');
    const firstSubmission = await readNextEvent('form.submitted');
    await app.openScreen('Home');
    await office.sendRequest('POST', `/forms/${firstSubmission.recordId}/return`, { comment: 'Check the spelling' });

    await press('Returned for changes');
    await screen.findByText('Check the spelling');
    await submitDeclaration('Makassar');
    const secondSubmission = await readNextEvent('form.submitted');
    expect(secondSubmission.data.answers).toEqual({ home_airport: 'Makassar' });
    await office.sendRequest('POST', `/forms/${secondSubmission.recordId}/accept`, {
      revision: secondSubmission.data.revision,
    });
    await screen.findByText(/The office has accepted your answers/);

    await app.openScreen('Home');
    await putAssignment(true);
    await waitForReadiness(100);
    expect(screen.getByText('Nothing urgent')).toBeOnTheScreen();
  },
  LOOP_TIMEOUT_MS,
);
