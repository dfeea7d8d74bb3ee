import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Confirmation } from '@/services/device/dialogs';

import { useServices } from './useServices';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before back, swipe or close discards what she entered. */
export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  confirmation: Confirmation = DISCARD_CONFIRMATION,
): void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await dialogs.confirmAction(confirmation);
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Guards a form's unsaved input, and goes back once it is saved. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  useDiscardPrompt(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
