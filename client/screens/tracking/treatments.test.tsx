import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { confirmPickerValue } from '@/testing/fakes/DateTimePicker';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createTreatment, createTreatmentLog } from '@/testing/fixtures/tracking';
import { pressButton, pressControl, renderApp, setOnline, typeText } from '@/testing/renderApp';
import { expectUploads } from '@/testing/uploads';

const treatment = createTreatment({ reminderTime: '08:00' });
const { id } = treatment;

const renderList = (options = {}) =>
  renderApp({ tab: ['Calendar', { section: 'treatments' }], ...options });
const renderEditForm = (options = {}) =>
  renderList({
    route: ['TreatmentForm', { treatmentId: id }],
    treatments: [treatment],
    ...options,
  });

async function setReminder(isEnabled: boolean) {
  const reminderSwitch = await screen.findByRole('switch', { name: 'Remind me' });
  await act(async () => fireEvent(reminderSwitch, 'valueChange', isEnabled));
}

beforeEach(() => setDeviceTime('2027-03-18T12:00:00Z'));

test('an added treatment appears in the list', async () => {
  await renderList();
  await pressButton('Add a treatment');
  await typeText('Name', 'Heat patch');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Heat patch/ })).toBeVisible();
});

test('a weekly treatment is uploaded with every field', async () => {
  const { server } = await renderList({ route: ['TreatmentForm'] });
  await typeText('Name', ' Vitamin D ');
  await typeText('Dose (optional)', '1 capsule');
  await pressControl('radio', 'Weekly');
  await pressControl('radio', 'Sunday');
  await setReminder(true);
  await pressButton(/Reminder time/);
  confirmPickerValue('21:30');

  await pressButton('Save');

  await expectUploads(server, '/treatments', [
    {
      id: expect.any(String),
      name: 'Vitamin D',
      dose: '1 capsule',
      schedule: 'weekly',
      weekday: 0,
      startDate: '2027-03-18',
      endDate: null,
      reminderTime: '21:30',
      active: true,
    },
  ]);
});

test('a blank name is refused beside its field', async () => {
  await renderList({ route: ['TreatmentForm'] });
  await typeText('Name', '  ');

  await pressButton('Save');

  expect(screen.getByText('Enter the name of the treatment.')).toBeVisible();
});

test('an edit uploads only the changed field', async () => {
  const { server } = await renderEditForm();
  await typeText('Dose (optional)', '4 mg');

  await pressButton('Save');

  await expectUploads(server, '/treatments', [{ id, dose: '4 mg' }]);
});

test('a failed save keeps her input', async () => {
  const { services } = await renderEditForm();
  await typeText('Dose (optional)', '4 mg');
  services.keyValueStore.multiSet.mockRejectedValue(new Error('Disk full'));

  await pressButton('Save');

  await screen.findByText(/could not be saved on your phone/);
  expect(screen.getByDisplayValue('4 mg')).toBeVisible();
});

test('a stopped treatment stays listed with its dates', async () => {
  await renderEditForm();

  await pressButton('Stop treatment');

  expect(await screen.findByText('Jan 1, 2027 to Mar 18, 2027')).toBeVisible();
});

describe('a deleted treatment', () => {
  test('leaves the list', async () => {
    await renderEditForm();

    await pressButton('Delete treatment');

    expect(await screen.findByText('No treatments yet')).toBeVisible();
  });

  test('takes its doses out of the calendar before it is uploaded', async () => {
    await renderEditForm({ treatmentLogs: [createTreatmentLog()] });
    await screen.findByText('Delete treatment');
    await setOnline(false);

    await pressButton('Delete treatment');
    await pressControl('tab', 'Month');

    expect(await screen.findByRole('button', { name: 'Thursday, March 18, today' })).toBeVisible();
  });

  test('loses its reminder', async () => {
    const { services } = await renderEditForm();
    await waitFor(() => expect(services.reminders.scheduled.treatment).toHaveLength(1));

    await pressButton('Delete treatment');

    await waitFor(() => expect(services.reminders.scheduled.treatment).toEqual([]));
  });

  test('stays in its form when the deletion cannot be stored', async () => {
    const { services } = await renderEditForm();
    await screen.findByText('Delete treatment');
    services.keyValueStore.multiSet.mockRejectedValue(new Error('Disk full'));

    await pressButton('Delete treatment');

    expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
  });
});

test('a declined confirmation deletes nothing', async () => {
  const { server, services } = await renderEditForm();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Delete treatment');

  expect(server.listRequests('PUT /treatments')).toEqual([]);
});

describe('a stopped treatment', () => {
  const stoppedTreatment = createTreatment({ active: false, endDate: '2027-02-01' });

  test('keeps its dates beside the new course after a restart', async () => {
    await renderEditForm({ treatments: [stoppedTreatment] });

    await pressButton('Start again');
    await pressButton('Save');

    expect(await screen.findByText('Since Mar 18, 2027')).toBeVisible();
    expect(screen.getByText('Jan 1, 2027 to Feb 1, 2027')).toBeVisible();
  });

  test('cannot restart while a later course is running', async () => {
    await renderEditForm({
      treatments: [
        stoppedTreatment,
        createTreatment({ id: 'treatment-2', startDate: '2027-03-01' }),
      ],
    });
    await screen.findByText('End date');

    expect(screen.queryByRole('button', { name: 'Start again' })).toBeNull();
  });

  test('continues when the stop is undone on the same day', async () => {
    const { server } = await renderEditForm({
      treatments: [{ ...stoppedTreatment, endDate: '2027-03-18' }],
    });

    await pressButton('Undo stop');

    await expectUploads(server, '/treatments', [{ id, active: true, endDate: null }]);
  });

  test('takes an earlier end date', async () => {
    const { server } = await renderEditForm({ treatments: [stoppedTreatment] });
    await pressButton(/End date/);
    confirmPickerValue('2027-01-20');

    await pressButton('Save');

    await expectUploads(server, '/treatments', [{ id, endDate: '2027-01-20' }]);
  });
});

test('an unknown treatment is not found', async () => {
  await renderEditForm({ treatments: [] });

  expect(await screen.findByText('Not found')).toBeVisible();
});

test('refusing the permission prompt shows a hint in the form', async () => {
  const { services } = await renderList({ route: ['TreatmentForm'] });
  services.reminders.promptResult = 'denied';

  await setReminder(true);

  expect(await screen.findByText('Notifications are off.')).toBeVisible();
});

test('the hint in the list opens the system settings', async () => {
  const { services } = await renderList({
    treatments: [treatment],
    configure: ({ reminders }) => (reminders.permission = 'denied'),
  });

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

describe('with an expired subscription', () => {
  const subscription = SUBSCRIPTIONS.expired;

  test('an edit leads to the paywall', async () => {
    await renderEditForm({ subscription });
    await typeText('Dose (optional)', '4 mg');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('a treatment can be stopped', async () => {
    const { server } = await renderEditForm({ subscription });

    await pressButton('Stop treatment');

    await expectUploads(server, '/treatments', [{ id, active: false, endDate: '2027-03-18' }]);
  });

  test('a treatment can be deleted', async () => {
    const { server } = await renderEditForm({ subscription });

    await pressButton('Delete treatment');

    await expectUploads(server, '/treatments', [{ id, isDeleted: true }]);
  });

  test('a reminder can be removed', async () => {
    const { server } = await renderEditForm({ subscription });
    await setReminder(false);

    await pressButton('Save');

    await expectUploads(server, '/treatments', [{ id, reminderTime: null }]);
  });
});
