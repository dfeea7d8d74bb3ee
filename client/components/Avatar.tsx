import type { Tone } from '@/constants/theme';

import { Disc } from './Disc';

interface AvatarProps {
  name: string | undefined;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name = '', ...props }: AvatarProps) {
  const initials = name
    .trim()
    .split(/\s+/)
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
  return <Disc text={initials} icon={initials ? undefined : 'user'} {...props} />;
}
