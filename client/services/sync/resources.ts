import type {
  Api,
  CycleDay,
  CycleDayChange,
  Submission,
  Treatment,
  TreatmentChange,
  TreatmentLog,
} from '@/services/api/generated';
import { TreatmentSchema } from '@/services/api/generated/schemas.gen';

import type { Resource, Stamped, UploadResult } from './types';
import { isRefusal } from './uploadBatch';

export type Draft = Pick<Submission, 'id' | 'kind' | 'versionId' | 'answers'>;

export const draftResource: Resource<Draft, Draft> = {
  name: 'drafts',
  getKey: (draft) => draft.kind,
  getPartition: (draft) => draft.kind,
  applyChange: (draft, change) => ({
    ...change,
    ...draft,
    answers: { ...draft?.answers, ...change.answers },
  }),
  subtractChange(change, laterChange) {
    const answers = subtractProperties(change.answers, laterChange.answers);
    return answers && { ...change, answers };
  },
  async uploadChanges(api, changes) {
    const results: UploadResult[] = [];
    for (const change of changes) results.push(await uploadAnswers(api, change));
    return results;
  },
  async pullItems(api) {
    const { data } = await api.listSubmissions({ query: { status: 'draft' } });
    return { items: data.submissions, syncVersion: 0, isComplete: true };
  },
};

export const cycleDayResource: Resource<CycleDay, Omit<CycleDayChange, 'updatedAt'>> = {
  name: 'cycleDays',
  getKey: (day) => day.date,
  getPartition: getMonth,
  applyChange: (day, change) => ({ ...day, ...change }),
  subtractChange(change, laterChange) {
    const fields = subtractProperties(change, laterChange);
    return fields && { ...fields, date: change.date };
  },
  uploadChanges: async (api, changes) =>
    (await api.saveCycleDays({ body: { changes } })).data.results,
  async pullItems(api, sinceVersion) {
    const { data } = await api.listCycleDays({ query: { sinceVersion } });
    return { items: data.cycleDays, syncVersion: data.syncVersion };
  },
};

export const treatmentResource: Resource<Treatment, Omit<TreatmentChange, 'updatedAt'>> = {
  name: 'treatments',
  getKey: (treatment) => treatment.id,
  getPartition: () => 'all',
  applyChange(treatment, change) {
    const fields = { ...treatment, ...change };
    const isComplete = TreatmentSchema.required.every((name) => name in fields);
    return isComplete ? (fields as Treatment) : undefined;
  },
  subtractChange(change, laterChange) {
    const fields = subtractProperties(change, laterChange);
    return fields && { ...fields, id: change.id };
  },
  uploadChanges: async (api, changes) =>
    (await api.saveTreatments({ body: { changes } })).data.results,
  async pullItems(api, sinceVersion) {
    const { data } = await api.listTreatments({ query: { sinceVersion } });
    return { items: data.treatments, syncVersion: data.syncVersion };
  },
};

export const treatmentLogResource: Resource<TreatmentLog, TreatmentLog> = {
  name: 'treatmentLogs',
  getKey: (log) => `${log.treatmentId} ${log.date}`,
  getPartition: getMonth,
  applyChange: (_log, change) => change,
  // Every change holds the whole record.
  subtractChange: () => undefined,
  uploadChanges: async (api, changes) =>
    (await api.saveTreatmentLogs({ body: { changes } })).data.results,
  async pullItems(api, sinceVersion) {
    const { data } = await api.listTreatmentLogs({ query: { sinceVersion } });
    return { items: data.treatmentLogs, syncVersion: data.syncVersion };
  },
};

/** Each change of a draft is a request of its own, whose refusal says nothing about the others. */
async function uploadAnswers(
  api: Api,
  { id, versionId, answers, updatedAt }: Stamped<Draft>,
): Promise<UploadResult> {
  try {
    await api.saveDraft({ path: { id }, body: { versionId, answers, updatedAt } });
    return {};
  } catch (error) {
    if (isRefusal(error)) return { code: error.code };
    throw error;
  }
}

function getMonth({ date }: { date: string }): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** The properties of `values` that `excludedValues` lacks; undefined when there is none. */
function subtractProperties<Value>(
  values: Record<string, Value>,
  excludedValues: object,
): Record<string, Value> | undefined {
  const entries = Object.entries(values).filter(([name]) => !(name in excludedValues));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
