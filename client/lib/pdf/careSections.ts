import {
  APPOINTMENT_STATUS_TAGS,
  EXAM_STATUS_LABELS,
  EXAM_TYPE_LABELS,
  MODE_LABELS,
} from '@/constants/care';
import { formatDate } from '@/lib/date/formatDate';

import {
  joinParts,
  renderSection,
  renderTable,
  renderTitledText,
  renderTypedText,
  type TableColumn,
} from './elements';
import { type Content, html } from './html';
import type { PdfContext } from './types';

const COLUMNS: TableColumn[] = [{ widthPercent: 16 }, { widthPercent: 28 }, {}];

function renderDatedRows(title: string, subtitle: string | null, rows: Content[][]): Content {
  return rows.length > 0 && renderSection(title, subtitle, renderTable(COLUMNS, rows));
}

function renderLabelledText(label: string, text: string | undefined): Content {
  return text && html`<p><span class="muted">${label}:</span> ${renderTypedText(text)}</p>`;
}

export function renderExams({ record: { exams } }: PdfContext): Content {
  return renderDatedRows(
    'Exams',
    'Results as entered by the patient',
    exams.map(({ date, type, status, place, resultNote }) => [
      date ? formatDate(date, 'short') : 'No date',
      renderTitledText(EXAM_TYPE_LABELS[type], joinParts([EXAM_STATUS_LABELS[status], place])),
      resultNote ? renderTypedText(resultNote) : html`<p class="muted">No result recorded</p>`,
    ]),
  );
}

export function renderReferrals({ record: { appointments } }: PdfContext): Content {
  const referrals = appointments.flatMap(({ referral, midwifeName }) =>
    referral ? { ...referral, midwifeName } : [],
  );
  return renderDatedRows(
    'Referrals',
    null,
    referrals
      .reverse()
      .map(({ createdAt, specialty, text, midwifeName }) => [
        formatDate(createdAt, 'short'),
        renderTitledText(specialty, `From ${midwifeName}, midwife`),
        renderTypedText(text),
      ]),
  );
}

export function renderAppointments({ record: { appointments } }: PdfContext): Content {
  return renderDatedRows(
    'Midwife appointments',
    null,
    appointments
      .filter(({ status }) => status !== 'cancelled')
      .reverse()
      .map(({ startsAt, midwifeName, status, mode, centre, reason, note, needsNoImaging }) => [
        formatDate(startsAt, 'short', centre?.timeZone),
        renderTitledText(
          midwifeName,
          joinParts([APPOINTMENT_STATUS_TAGS[status].label, centre?.name ?? MODE_LABELS[mode]]),
        ),
        [
          renderLabelledText('Reason', reason),
          renderLabelledText("Midwife's note", note),
          needsNoImaging && html`<p>The midwife recorded that no imaging is needed.</p>`,
        ],
      ]),
  );
}
