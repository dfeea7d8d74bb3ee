import Svg, { Circle, Path } from 'react-native-svg';

import type { Badge, BadgeRule } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

const SCALLOP_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

/** A flag, a compass needle and a star, centered on the origin. */
const EMBLEM_PATHS: Record<BadgeRule['metric'], string> = {
  attempt_count: 'M-11 18V-16H16L9-7L16 2H-11Z',
  topic_count: 'M15-15L7 7L-15 15L-7-7ZM-7-7L7 7',
  best_percent:
    'M0-19L5.8-7.2L18.8-5.3L9.4 3.9L11.6 16.8L0 10.7L-11.6 16.8L-9.4 3.9L-18.8-5.3L-5.8-7.2Z',
};

interface BadgeArtworkProps {
  badge: Badge;
  size: number;
  isOnHero?: boolean;
}

/** A rosette once earned, and until then a plain disc with a dashed edge. */
export function BadgeArtwork({ badge: { rule, earnedAt }, size, isOnHero }: BadgeArtworkProps) {
  const colors = useColors();
  const mutedColor = isOnHero ? colors.onHeroSecondary : colors.outline;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {earnedAt ? (
        <>
          {SCALLOP_ANGLES.map((angle) => (
            <Circle
              key={angle}
              cy={-37}
              r={13}
              transform={`rotate(${angle})`}
              fill={colors.accent}
            />
          ))}
          <Circle r={35} fill={colors.accent} stroke={colors.onHero} strokeWidth={2.5} />
        </>
      ) : (
        <Circle
          r={45}
          fill={isOnHero ? colors.heroMuted : colors.surfaceMuted}
          stroke={colors.outline}
          strokeWidth={2.5}
          strokeDasharray="7.07"
        />
      )}
      <Path
        d={EMBLEM_PATHS[rule.metric]}
        fill={earnedAt ? colors.onHero : 'none'}
        stroke={earnedAt ? colors.onAccent : mutedColor}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
