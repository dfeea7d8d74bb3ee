import { screen } from '@testing-library/react-native';

import { createReferral } from '@/testing/fixtures/care';
import { createConsultation } from '@/testing/fixtures/midwife';
import { pressButton, pressControl, setOnline, typeText } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const NOTE_ROUTE = 'PUT /appointments/:id/note';

const renderForm: typeof renderMidwifeApp = (options) =>
  renderMidwifeApp({ route: ['ConsultationNote', { appointmentId: 'appointment-1' }], ...options });

test('the form says that the patient can read the note', async () => {
  await renderForm();

  expect(await screen.findByText(/The patient can read this note/)).toBeVisible();
});

test('a note is saved without a referral', async () => {
  const { server } = await renderForm();
  await typeText('Note', ' All is well. ');
  await pressControl('checkbox', 'No imaging is needed');

  await pressButton('Save and share');

  expect(await screen.findByText('Video · note written')).toBeVisible();
  expect(server.listRequests(NOTE_ROUTE)[0].body).toEqual({
    note: 'All is well.',
    needsNoImaging: true,
  });
});

test('the follow-up plan is saved with the referral', async () => {
  const { server } = await renderForm();
  await typeText('Note', 'We discussed your pain.');
  await typeText('Refer to', 'Radiologist');
  await typeText('Referral details', 'Pelvic imaging.');
  await pressControl('checkbox', 'MRI');

  await pressButton('Save and share');

  expect(server.listRequests(NOTE_ROUTE)[0].body.referral).toEqual({
    specialty: 'Radiologist',
    text: 'Pelvic imaging.',
    plannedExamTypes: ['mri'],
  });
});

test('editing a note keeps its referral', async () => {
  const appointments = [
    createConsultation({ note: 'First.', referral: createReferral(), plannedExamTypes: ['mri'] }),
  ];
  const { server } = await renderForm({ appointments });
  await typeText('Note', 'Second.');

  await pressButton('Save and share');

  expect(server.listRequests(NOTE_ROUTE)[0].body.referral).toEqual({
    specialty: 'Radiologist, pelvic imaging',
    text: 'Bring your health summary.',
    plannedExamTypes: ['mri'],
  });
});

test('a blank note is refused', async () => {
  const { server } = await renderForm();
  await typeText('Note', '  ');

  await pressButton('Save and share');

  expect(screen.getByRole('alert', { name: 'Write a note before you save.' })).toBeVisible();
  expect(server.listRequests(NOTE_ROUTE)).toEqual([]);
});

test.each([
  ['a planned exam', () => pressControl('checkbox', 'Ultrasound')],
  ['referral text', () => typeText('Referral details', 'Pelvic imaging.')],
])('%s without a specialty is refused', async (_, fillForm) => {
  const { server } = await renderForm();
  await typeText('Note', 'We discussed your pain.');
  await fillForm();

  await pressButton('Save and share');

  expect(screen.getByRole('alert', { name: 'Say who the referral is to.' })).toBeVisible();
  expect(server.listRequests(NOTE_ROUTE)).toEqual([]);
});

test.each([
  ['Ultrasound', 'No imaging is needed', false],
  ['No imaging is needed', 'MRI', false],
  ['Other exam', 'No imaging is needed', true],
  ['No imaging is needed', 'Other exam', true],
])('"%s" followed by "%s" leaves the first with checked=%s', async (first, second, checked) => {
  await renderForm();
  await pressControl('checkbox', first);

  await pressControl('checkbox', second);

  expect(screen.getByRole('checkbox', { name: first, checked })).toBeVisible();
});

test('saving offline keeps the text', async () => {
  await renderForm();
  await typeText('Note', 'We discussed your pain.');
  await setOnline(false);

  await pressButton('Save and share');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('We discussed your pain.');
});

test('closing asks before it discards the text', async () => {
  const { services } = await renderForm();
  services.dialogs.confirmAction.mockResolvedValue(false);
  await typeText('Note', 'We discussed your pain.');

  await pressButton('Close');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('We discussed your pain.');
});
