import { Banner } from '@/components/Banner';
import { Field } from '@/components/Field';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useCentresQuery } from '@/hooks/useCentres';
import type { Centre } from '@/services/api/generated';

interface CentreFieldProps {
  value: Centre | undefined;
  onChange: (centre: Centre) => void;
}

export function CentreField({ value, onChange }: CentreFieldProps) {
  const centresQuery = useCentresQuery();
  return (
    <Field label="Centre">
      <QueryBoundary query={centresQuery} skeleton={[56, 56, 56]}>
        {(centres) =>
          centres.length === 0 ? (
            <Banner message="There are no centres yet. You can still publish video slots." />
          ) : (
            <Column gap="sm" role="radiogroup" aria-label="Centre">
              {centres.map((centre) => (
                <OptionCard
                  key={centre.id}
                  label={centre.name}
                  isSelected={centre.id === value?.id}
                  onPress={() => onChange(centre)}
                />
              ))}
            </Column>
          )
        }
      </QueryBoundary>
    </Field>
  );
}
