import { useNavigation } from '@react-navigation/native';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import type {
  Answers,
  Api,
  QuestionnaireKind,
  QuestionnaireVersion,
} from '@/services/api/generated';
import type { Draft } from '@/services/sync/resources';

import { useAccount } from './useSession';
import { usePremiumGate } from './useSubscription';

function getQuestionnaireOptions(api: Api, kind: QuestionnaireKind, versionId?: string) {
  return queryOptions({
    queryKey: ['questionnaire', kind, versionId ?? 'latest'],
    queryFn: async () =>
      (await api.getQuestionnaire({ path: { kind }, query: { versionId } })).data,
  });
}

/** The latest version, unless a draft started on an earlier one. */
export function useQuestionnaireQuery(kind: QuestionnaireKind) {
  const { api } = useAccount();
  const draftVersionId = useDraft(kind)?.versionId;
  const latestQuery = useQuery(getQuestionnaireOptions(api, kind));
  const isDraftOutdated = Boolean(
    draftVersionId && latestQuery.data && latestQuery.data.id !== draftVersionId,
  );
  const draftVersionQuery = useQuery({
    ...getQuestionnaireOptions(api, kind, draftVersionId),
    enabled: isDraftOutdated,
  });
  return isDraftOutdated ? draftVersionQuery : latestQuery;
}

export function useDraft(kind: QuestionnaireKind): Draft | undefined {
  return useStore(useAccount().sync.collections.drafts.store, (state) => state.items.get(kind));
}

export function useSaveAnswersMutation({ id: versionId, kind }: QuestionnaireVersion) {
  const { sync } = useAccount();
  const { drafts } = sync.collections;
  return useMutation({
    mutationFn(answers: Answers) {
      const id = drafts.store.getState().items.get(kind)?.id ?? randomUUID();
      return sync.saveChanges(drafts, [{ id, kind, versionId, answers }]);
    },
  });
}

/** Opens a questionnaire, or the paywall when it is premium and she is not entitled. */
export function useOpenQuestionnaire(): (kind: QuestionnaireKind) => void {
  const navigation = useNavigation();
  const runIfEntitled = usePremiumGate();
  return (kind) => {
    const openScreen = () => navigation.navigate('Questionnaire', { kind });
    if (kind === 'risk') runIfEntitled(openScreen);
    else openScreen();
  };
}
