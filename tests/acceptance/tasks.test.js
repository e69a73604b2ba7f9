import { screen, waitFor } from '@testing-library/react-native';

import * as fieldComponents from '../../src/components/Field';
import { SIGNATURE_IMAGE, SIGNATURE_PAD_LABEL } from '../support/signature';
import { chooseDate, fill, getDateFromToday, launchSignedInApp, press } from '../support/testApp';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

const ATTESTATION = 'I declare that my answers are true and complete.';
const AIRPORT_FIELD = { key: 'home_airport', type: 'text', label: 'Home airport', required: true };
const MEDICATION_FIELD = { key: 'takes_medication', type: 'bool', label: 'Medication', required: true };
const SIGNATURE_FIELD = { key: 'signature', type: 'signature', label: 'Signature', required: true };

afterEach(() => jest.restoreAllMocks());

async function openForm(fields, assignment) {
  const { office } = server;
  const user = await office.createUser();
  const template = await office.putRecord('form-templates', { title: 'Pre-joining', fields });
  const { id: formId } = await office.putRecord('form-assignments', {
    userExternalId: user.externalId,
    templateExternalId: template.externalId,
    kind: 'form',
    dueDate: getDateFromToday(5),
    ...assignment,
  });
  const app = await launchSignedInApp(server, user);
  await app.openScreen('Task', { formId });
  return { app, formId };
}

const fetchForm = async (app) => (await app.getScope().api.get('/forms'))[0];
const getDrafts = (app) => Object.values(app.getScope().drafts.store.getState().values);
const waitForDraft = (app) => waitFor(() => expect(getDrafts(app)).toHaveLength(1));

async function declareAs(name) {
  await press(ATTESTATION, 'checkbox');
  await fill('Type your full name', name);
}

async function signWith(dataUrl) {
  await press('Signature, Tap to sign');
  await fill(SIGNATURE_PAD_LABEL, dataUrl);
  await press('Done');
}

async function submitForm() {
  await press('Submit');
  await screen.findByText(/ask the office to return the form/);
}

test('acceptance check 5: required fields on a declaration', async () => {
  const { app } = await openForm([MEDICATION_FIELD, AIRPORT_FIELD], { kind: 'declaration' });
  await press('Medication: No', 'radio');
  await declareAs('Rizky Pratama');

  await press('Submit');

  expect(await screen.findAllByText('This answer is required')).toHaveLength(1);
  const [input] = screen.UNSAFE_root.findAll((node) => node.props['aria-label'] === 'Home airport');
  expect(input.parent).toHaveStyle({ borderColor: '#B91C1C' });
  expect(app.getScope().outbox.getItems()).toEqual([]);
  expect((await fetchForm(app)).status).toBe('assigned');
});

test('acceptance check 6: submitted form is locked', async () => {
  const { app } = await openForm([MEDICATION_FIELD, AIRPORT_FIELD], { kind: 'declaration' });
  await press('Medication: No', 'radio');
  await fill('Home airport', 'Makassar');
  await declareAs('Sukarno');

  await submitForm();

  expect((await fetchForm(app)).status).toBe('submitted');
  expect(screen.getByLabelText('Home airport')).toHaveProp('readOnly', true);
  expect(screen.getByRole('radio', { name: 'Medication: Yes' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: ATTESTATION })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  expect(getDrafts(app)).toEqual([]);
});

test('an overdue declaration filled, signed and submitted offline reaches the server after a restart', async () => {
  const fields = [
    { key: 'visit', type: 'date', label: 'Last visit', required: true },
    { key: 'diet', type: 'choice', label: 'Meals', options: ['Halal', 'Vegetarian'], required: true },
    MEDICATION_FIELD,
    SIGNATURE_FIELD,
  ];
  const { app, formId } = await openForm(fields, { kind: 'declaration', dueDate: getDateFromToday(-1) });
  await screen.findByText(/You can still submit it/);
  app.goOffline();
  await chooseDate('Last visit', '2024-02-29');
  await press(/Halal/, 'radio');
  await press('Medication: No', 'radio');
  await signWith(SIGNATURE_IMAGE);
  await declareAs(' José O’Brien ');
  await press('Submit');
  await screen.findByText(/Your answers are locked/);

  const restartedApp = await app.restart();
  await restartedApp.openScreen('Task', { formId });
  await screen.findByText(/Your answers are locked/);
  restartedApp.goOnline();

  await screen.findByText(/ask the office to return the form/);
  expect(await fetchForm(restartedApp)).toMatchObject({
    answers: { visit: '2024-02-29', diet: 'Halal', takes_medication: false, signature: expect.any(String) },
    signerName: 'José O’Brien',
    signedAt: expect.any(String),
  });
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByProps({ cachePolicy: 'none' })[0].props.source.uri).toMatch(
      /^data:image\/png;base64,iVBOR/,
    ),
  );
});

test('a stored signature shows as signed offline', async () => {
  const { app, formId } = await openForm([SIGNATURE_FIELD]);
  await signWith(SIGNATURE_IMAGE);
  await submitForm();
  app.goOffline();

  await (await app.restart()).openScreen('Task', { formId });

  expect(await screen.findByText('Signed')).toBeOnTheScreen();
});

test('a field with requiredIf is required only while its condition holds', async () => {
  const requiredIf = { key: 'takes_medication', equals: true };
  const { app } = await openForm([MEDICATION_FIELD, { key: 'details', type: 'text', label: 'Details', requiredIf }]);
  await press('Medication: Yes', 'radio');
  await press('Submit');
  await screen.findByText('This answer is required');

  await press('Medication: No', 'radio');
  await waitFor(() => expect(screen.queryByText('This answer is required')).toBeNull());
  await submitForm();

  expect((await fetchForm(app)).answers).toEqual({ takes_medication: false });
});

test('answers reach the server under keys that have a meaning in JavaScript', async () => {
  const keys = ['0', 'constructor', 'prototype'];
  const { app } = await openForm(keys.map((key) => ({ key, type: 'text', label: `Question ${key}` })));
  for (const key of keys) {
    await fill(`Question ${key}`, 'Yes');
  }

  await submitForm();

  expect(Object.keys((await fetchForm(app)).answers)).toEqual(keys);
});

test('typed text survives a restart without Save', async () => {
  const { app, formId } = await openForm([AIRPORT_FIELD]);
  await fill('Home airport', 'Makassar');
  await waitForDraft(app);

  await (await app.restart()).openScreen('Task', { formId });

  expect(await screen.findByLabelText('Home airport')).toHaveDisplayValue('Makassar');
});

test('Save sends an incomplete draft and leaves no local draft', async () => {
  const { app } = await openForm([AIRPORT_FIELD, MEDICATION_FIELD]);
  await fill('Home airport', 'Makassar');

  await press('Save draft');

  await screen.findByText('Draft saved');
  expect(await fetchForm(app)).toMatchObject({ status: 'draft', answers: { home_airport: 'Makassar' } });
  expect(getDrafts(app)).toEqual([]);
});

test('a failure to store typed text is shown', async () => {
  const { app } = await openForm([AIRPORT_FIELD]);
  jest.spyOn(app.device.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await fill('Home airport', 'Makassar');

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
});

test('a refused submission reopens with the input and the server’s field error', async () => {
  await openForm([AIRPORT_FIELD, SIGNATURE_FIELD]);
  await fill('Home airport', 'Makassar');
  await signWith('data:image/png;base64,AAAA');

  await press('Submit');

  expect(await screen.findByText('This signature could not be read. Sign again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Home airport')).toHaveDisplayValue('Makassar');
  await press('Sign again: Signature');
  await fill(SIGNATURE_PAD_LABEL, SIGNATURE_IMAGE);
  await press('Done');
  await submitForm();
  expect(screen.queryByText('Not accepted')).toBeNull();
});

test('a returned form reopens with its answers and the staff comment', async () => {
  const { app, formId } = await openForm([AIRPORT_FIELD], { kind: 'declaration' });
  await fill('Home airport', 'Makassar');
  await declareAs('Rizky Pratama');
  await submitForm();

  await server.office.sendRequest('POST', `/forms/${formId}/return`, { comment: 'Give the IATA code.' });
  await app.synchronize();

  expect(await screen.findByText('Give the IATA code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Home airport')).toHaveDisplayValue('Makassar');
  expect(screen.getByRole('checkbox', { name: ATTESTATION, disabled: false })).not.toBeChecked();
});

test('a local draft never overrides a submission from another phone', async () => {
  const { app, formId } = await openForm([AIRPORT_FIELD]);
  await fill('Home airport', 'Makassar');
  await waitForDraft(app);

  await app.getScope().api.send('POST', `/forms/${formId}/submit`, { answers: { home_airport: 'Manado' } });
  await app.synchronize();

  await waitFor(() => expect(screen.getByLabelText('Home airport')).toHaveDisplayValue('Manado'));
  await waitFor(() => expect(getDrafts(app)).toEqual([]));
});

test('typing in a 50-field form renders only that field again', async () => {
  const fieldSpy = jest.spyOn(fieldComponents, 'Field');
  const fields = Array.from({ length: 50 }, (_, index) => ({ ...AIRPORT_FIELD, key: `k${index}`, label: `Q${index}` }));
  const { app } = await openForm(fields);
  await screen.findByLabelText('Q49');
  await app.synchronize();
  fieldSpy.mockClear();

  for (const text of ['M', 'Ma', 'Mak']) {
    await fill('Q25', text);
    await waitFor(() => expect(getDrafts(app)[0].input.answers.k25).toBe(text));
  }

  expect(fieldSpy.mock.calls.map(([{ label }]) => label)).toEqual(['Q25', 'Q25', 'Q25']);
});
