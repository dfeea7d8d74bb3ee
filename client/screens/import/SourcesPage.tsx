import { useState } from 'react';

import { Illustration } from '@/components/artwork/Illustration';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Disc } from '@/components/Disc';
import { SectionTitle } from '@/components/Heading';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { useIsEntitled } from '@/hooks/useSubscription';
import { HISTORY_FORMAT_LABELS } from '@/lib/import/messages';

import { HISTORY_SOURCES, type HistorySource, INSTRUCTIONS } from './instructions';
import type { FilePageProps } from './types';

export function SourcesPage({ error, chooseFileProps }: FilePageProps) {
  const isEntitled = useIsEntitled();
  const isCompact = useIsCompact();
  const [selectedSource, setSelectedSource] = useState<HistorySource>('clue');
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={isEntitled ? 'Choose a file' : 'Import with Avens Plus'}
            icon={isEntitled ? 'folder' : 'lock'}
            {...chooseFileProps}
          />
        </>
      }
    >
      <Row gap="lg">
        <Column grow gap="xs">
          <Text role="heading" variant="heading">
            Bring your history with you
          </Text>
          <Text color="textSecondary">Past cycles count towards your predictions and trends.</Text>
        </Column>
        {!isCompact && <Illustration name="file" size={112} />}
      </Row>
      <SectionTitle title="How to get your file" />
      <ChipRadioGroup
        accessibilityLabel="Where your history is"
        options={HISTORY_SOURCES}
        labels={HISTORY_FORMAT_LABELS}
        value={selectedSource}
        onPress={setSelectedSource}
      />
      <Card gap="lg">
        {INSTRUCTIONS[selectedSource].map((instruction, index) => (
          <Row key={instruction} gap="md">
            <Disc text={String(index + 1)} size={32} />
            <Column grow>
              <Text>{instruction}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Banner
        tone="success"
        icon="shield"
        message="The file is read on your phone, and you see a preview before anything is added."
      />
    </Screen>
  );
}
