import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { TreatmentFields } from '@/lib/treatment/treatmentForm';

import { useAccount } from './useSession';

/** Without `treatmentId` it creates a treatment, and only one however often it runs. */
export function useSaveTreatmentMutation(treatmentId: string | undefined) {
  const { sync } = useAccount();
  const [id] = useState(() => treatmentId ?? randomUUID());
  return useMutation({
    async mutationFn(fields: TreatmentFields) {
      if (Object.keys(fields).length === 0) return;
      await sync.saveChanges(sync.collections.treatments, [{ id, ...fields }]);
    },
  });
}
