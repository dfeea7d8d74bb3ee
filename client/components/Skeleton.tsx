import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Column } from './Layout';

/** Stands in for loading content with one block per card, of that card's height. */
export function Skeleton({ heights, isOnHero }: { heights: number[]; isOnHero?: boolean }) {
  const backgroundColor = useColors()[isOnHero ? 'heroMuted' : 'surfaceMuted'];
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: RADII.card }} />
      ))}
    </Column>
  );
}
