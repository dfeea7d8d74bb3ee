import type { ScreeningResult } from '@/lib/screening/results';
import type {
  CycleDay,
  Subscription,
  Treatment,
  TreatmentLog,
  User,
} from '@/services/api/generated';
import {
  cycleDayResource,
  type Draft,
  treatmentLogResource,
  treatmentResource,
} from '@/services/sync/resources';

import type { FakeRequest, Routes } from './fakeServer';
import { createQuestionnaire, createResult, getKindOfVersion } from './fixtures/screening';

export interface ServerData {
  user: User;
  subscription: Subscription;
  results?: ScreeningResult[];
  drafts?: Draft[];
  cycleDays?: CycleDay[];
  treatments?: Treatment[];
  treatmentLogs?: TreatmentLog[];
}

/** What the app requests at launch. The offline-first resources remember what is uploaded. */
export function createDefaultRoutes(data: ServerData): Routes {
  return {
    'GET /me': data.user,
    'DELETE /auth/session': {},
    'GET /subscription': data.subscription,
    'GET /questionnaires/:kind': ({ id }: FakeRequest) => createQuestionnaire(id),
    'GET /advice': { items: [] },
    'GET /appointments': { appointments: [] },
    'GET /exams': { exams: [] },
    ...createSubmissionRoutes(data),
    ...createSyncRoutes('/cycle-days', cycleDayResource, data.cycleDays),
    ...createSyncRoutes('/treatments', treatmentResource, data.treatments),
    ...createSyncRoutes('/treatment-logs', treatmentLogResource, data.treatmentLogs),
  };
}

function createSubmissionRoutes({ drafts = [], results = [] }: ServerData): Routes {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  const submitted = [...results];
  return {
    'GET /submissions': ({ query }: FakeRequest) => ({
      submissions: query.status === 'draft' ? [...draftsById.values()] : submitted,
    }),
    'PUT /submissions/:id': ({ id, body: { versionId, answers } }: FakeRequest) => {
      const kind = getKindOfVersion(versionId);
      draftsById.set(id, {
        id,
        kind,
        versionId,
        answers: { ...draftsById.get(id)?.answers, ...answers },
      });
      return draftsById.get(id);
    },
    'POST /submissions/:id/submit': ({ id, body }: FakeRequest) => {
      draftsById.delete(id);
      submitted.unshift(createResult({ id, kind: getKindOfVersion(body.versionId), ...body }));
      return submitted[0];
    },
  };
}

function createSyncRoutes(path: string, { name, getKey, applyChange }, initialItems = []): Routes {
  const items = new Map(initialItems.map((item) => [getKey(item), item]));
  let syncVersion = 1;
  return {
    [`GET ${path}`]: ({ query }: FakeRequest) => ({
      [name]: Number(query.sinceVersion) < syncVersion ? [...items.values()] : [],
      syncVersion,
    }),
    [`PUT ${path}`]: ({ body: { changes } }: FakeRequest) => {
      for (const change of changes)
        items.set(getKey(change), applyChange(items.get(getKey(change)), change));
      syncVersion += 1;
      return { results: changes.map(() => ({ status: 'accepted' })) };
    },
  };
}
