import { randomUUID } from 'node:crypto';

import {
  Api,
  type Answers,
  type ProfileInput,
  type QuestionnaireKind,
} from '@/services/api/generated';
import { createClient } from '@/services/api/generated/client';

import { executeSql } from './database';
import { API_URL } from './environment';

export const SIGN_IN_CODE = '123456';

export interface TestUser {
  id: string;
  email: string;
  api: Api;
}

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

function createApi(token?: string) {
  return new Api({
    client: createClient({ baseURL: API_URL, auth: token, throwOnError: true, proxy: false }),
  });
}

/** Opens an API session, signing the address up if it is new. */
async function openApiSession(email: string): Promise<TestUser> {
  await createApi().requestSignInCode({ body: { email } });
  const { data } = await createApi().verifySignInCode({ body: { email, code: SIGN_IN_CODE } });
  return { id: data.user.id, email, api: createApi(data.token) };
}

export async function createPatient(profile: Partial<ProfileInput> = {}): Promise<TestUser> {
  const user = await openApiSession(createEmail());
  await user.api.updateMe({
    body: { displayName: 'Maya', birthYear: 1997, country: 'FR', hasConsented: true, ...profile },
  });
  return user;
}

export async function createSubscriber(profile?: Partial<ProfileInput>): Promise<TestUser> {
  const user = await createPatient(profile);
  await setSubscription(user, 'active');
  return user;
}

export async function createMidwife(displayName = 'Claire Martin'): Promise<TestUser> {
  const user = await createPatient({ displayName });
  executeSql(`UPDATE users SET role = 'midwife' WHERE id = '${user.id}'`);
  return user;
}

export async function setSubscription({ api }: TestUser, status: 'active' | 'grace' | 'expired') {
  await api.verifySubscription({ body: { platform: 'ios', receipt: `dev:${status}` } });
}

/** Raw 52 of 80 on the risk questionnaire, with the first option of every other question. */
export const HIGH_RISK_ANSWERS = {
  period_pain: 'severe',
  missed_activities: 'every',
  painkillers: 'barely',
  chronic_pelvic_pain: 'chronic',
  deep_sex_pain: 'usually',
  heavy_flow: 'usually',
  bowel_pain: 'most',
  short_cycle: 'usual',
  early_first_period: 'usual',
};

/** Completes `chosenAnswers` with the first option of every other question. */
export async function buildAnswers(
  { api }: TestUser,
  kind: QuestionnaireKind,
  chosenAnswers: Answers = {},
) {
  const { data } = await api.getQuestionnaire({ path: { kind } });
  const options = data.questions.map(
    ({ id, options }) => options.find((option) => option.id === chosenAnswers[id]) ?? options[0],
  );
  const answers = Object.fromEntries(
    data.questions.map(({ id }, index) => [id, options[index].id]),
  );
  return { body: { versionId: data.id, answers }, labels: options.map(({ label }) => label) };
}

export async function submitQuestionnaire(
  user: TestUser,
  kind: QuestionnaireKind,
  chosenAnswers?: Answers,
) {
  const { body } = await buildAnswers(user, kind, chosenAnswers);
  await user.api.submitAnswers({ path: { id: randomUUID() }, body });
}
