import { act, screen } from '@testing-library/react-native';

import type { Exam } from '@/services/api/generated';
import { setDeviceTime } from '@/testing/clock';
import { confirmPickerValue } from '@/testing/fakes/DateTimePicker';
import { createPickedDocument } from '@/testing/fakes/files';
import { createProblem, type FakeRequest } from '@/testing/fakeServer';
import { createExam, createReferral } from '@/testing/fixtures/care';
import { pressButton, pressControl, renderApp, typeText } from '@/testing/renderApp';

const SAVE_ROUTE = 'PUT /exams/:id';
const UPLOAD_ROUTE = 'PUT /exams/:id/attachment';
const attachment = {
  fileName: 'report.pdf',
  mediaType: 'application/pdf',
  sizeBytes: 1_572_864,
} as const;
const pickedDocument = createPickedDocument('report.pdf', 'application/pdf', '%PDF-1.7');

/** Opens `routeName` on a server that holds at most one exam. */
function renderExams(routeName: string, initialExam?: Exam) {
  let exam = initialExam;
  return renderApp({
    route: [routeName, { examId: exam?.id }],
    routes: {
      'GET /exams': () => ({ exams: exam ? [exam] : [] }),
      [SAVE_ROUTE]: ({ id, body }: FakeRequest) => (exam = { id, ...body }),
      'DELETE /exams/:id': () => (exam = undefined),
      [UPLOAD_ROUTE]: () => (exam = { ...exam, attachment }),
      'GET /exams/:id/attachment': '',
      'DELETE /exams/:id/attachment': () => (exam = { ...exam, attachment: undefined }),
    },
  });
}

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('the empty list leads to the form', async () => {
  await renderExams('ExamList');
  await screen.findByText('No exams yet');

  await pressButton('Add an exam');

  expect(await screen.findByRole('button', { name: 'Save exam' })).toBeVisible();
});

test('a listed exam shows its referral', async () => {
  await renderExams('ExamList', createExam({ referral: createReferral() }));

  expect(await screen.findByText('Radiologist, pelvic imaging')).toBeVisible();
});

test.each([
  ['ultrasound', /ask for a chaperone/],
  ['mri', /slides into the scanner/],
] as const)('a planned %s says what to expect', async (type, expected) => {
  await renderExams('Exam', createExam({ type }));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a finished scan says that a normal result rules nothing out', async () => {
  await renderExams('Exam', createExam({ status: 'done' }));

  expect(await screen.findByText(/does not rule out endometriosis/)).toBeVisible();
});

test('a deleted exam leaves the list', async () => {
  await renderExams('ExamList', createExam());
  await pressButton(/Ultrasound/);

  await pressButton('Delete exam');

  expect(await screen.findByText('No exams yet')).toBeVisible();
});

test('a declined confirmation deletes nothing', async () => {
  const { server, services } = await renderExams('Exam', createExam());
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Delete exam');

  expect(server.listRequests('DELETE /exams/:id')).toEqual([]);
});

describe('the form', () => {
  test('sends what she entered, trimmed', async () => {
    const { server } = await renderExams('ExamForm');
    await pressControl('radio', 'MRI');
    await pressControl('radio', 'Done');
    await pressButton(/^Date/);
    await act(async () => confirmPickerValue('2027-01-12'));
    await typeText('Place', ' Lyon ');
    await typeText('Result notes', ' ');

    await pressButton('Save exam');

    expect(server.listRequests(SAVE_ROUTE)[0].body).toEqual({
      type: 'mri',
      status: 'done',
      date: '2027-01-12',
      place: 'Lyon',
    });
  });

  test('returns to the exam, which shows the change', async () => {
    await renderExams('Exam', createExam());
    await pressButton('Edit exam');
    await pressButton('Clear the date');

    await pressButton('Save exam');

    expect(await screen.findByText('No date yet · Lyon centre')).toBeVisible();
  });

  test('refuses a finished exam with a future date', async () => {
    await renderExams('ExamForm', createExam({ date: '2027-01-21' }));

    await pressControl('radio', 'Done');

    expect(screen.getByText(/This date is in the future/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save exam' })).toBeDisabled();
  });

  test('repeats the same request after a failure', async () => {
    const { server } = await renderExams('ExamForm');
    server.routes[SAVE_ROUTE] = createProblem(500, 'internal_error');
    await typeText('Place', 'Lyon');
    await pressButton('Save exam');
    await screen.findByText(/Something went wrong/);

    await pressButton('Save exam');

    const [first, second] = server.listRequests(SAVE_ROUTE);
    expect(second).toEqual(first);
  });

  test('keeps typed text when she declines to discard it', async () => {
    const { services } = await renderExams('ExamForm');
    services.dialogs.confirmAction.mockResolvedValue(false);
    await typeText('Place', 'Lyon');

    await pressButton('Close');

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Lyon');
  });
});

describe('the report', () => {
  test('is shown once attached', async () => {
    const { services } = await renderExams('Exam', createExam());
    services.files.pickDocument.mockResolvedValue(pickedDocument);

    await pressButton(/Attach the report/);

    expect(await screen.findByText('Report · 1.5 MB')).toBeVisible();
  });

  test("is sent as the phone's file reference, not as JSON text", async () => {
    const { services } = await renderExams('Exam', createExam());
    const formDataValue = {
      uri: 'file:///report.pdf',
      name: 'report.pdf',
      type: 'application/pdf',
    };
    services.files.pickDocument.mockResolvedValue({ ...pickedDocument, formDataValue });
    const appendSpy = jest.spyOn(FormData.prototype, 'append');

    await pressButton(/Attach the report/);

    expect(appendSpy.mock.calls).toEqual([['file', formDataValue]]);
  });

  test('is not uploaded when the picker is cancelled', async () => {
    const { server } = await renderExams('Exam', createExam());

    await pressButton(/Attach the report/);

    expect(server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test('is refused over 10 MB before any upload', async () => {
    const { server, services } = await renderExams('Exam', createExam());
    services.files.pickDocument.mockResolvedValue({ ...pickedDocument, sizeBytes: 10_485_761 });

    await pressButton(/Attach the report/);

    expect(await screen.findByText(/That file is over 10 MB/)).toBeVisible();
    expect(server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test('names the accepted types when the server refuses its content', async () => {
    const { server, services } = await renderExams('Exam', createExam());
    services.files.pickDocument.mockResolvedValue(pickedDocument);
    server.routes[UPLOAD_ROUTE] = createProblem(422, 'unsupported_file_type');

    await pressButton(/Attach the report/);

    expect(await screen.findByText('Choose a PDF, JPEG or PNG file.')).toBeVisible();
  });

  test('opens in a viewer', async () => {
    const { services } = await renderExams('Exam', createExam({ attachment }));

    await pressButton('Open report');

    expect(services.files.openBytes).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'report.pdf', mediaType: 'application/pdf' }),
    );
  });

  test('is no longer available once another device has removed it', async () => {
    const { server } = await renderExams('Exam', createExam({ attachment }));
    server.routes['GET /exams/:id/attachment'] = createProblem(404, 'not_found');

    await pressButton('Open report');

    expect(await screen.findByText('This is no longer available.')).toBeVisible();
  });

  test('can be removed', async () => {
    await renderExams('Exam', createExam({ attachment }));

    await pressButton('Remove report');

    expect(await screen.findByText('Attach the report')).toBeVisible();
  });
});
