import Svg, { G, Path, Rect } from 'react-native-svg';

import { FlowerShape } from '@/components/artwork/Flower';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { PRINT_COLORS } from '@/lib/pdf/styles';

const BAR_HEIGHTS = [4, 7, 19, 15, 9, 4, 3, 6, 17, 20, 10, 4];
const BARS_PATH = BAR_HEIGHTS.map((height, index) => `M${14 + 5 * index} 78v${-height}`).join('');

export function PdfIntroCard() {
  const isCompact = useIsCompact();
  return (
    <Card background="heroCard">
      <Row gap="lg">
        {!isCompact && <PageThumbnail />}
        <Column grow gap="xs">
          <Text role="heading" variant="subheading" color="onHero">
            Ready for your doctor
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            Page 1 takes a minute to read, and the details follow. It is made on your phone, and you
            choose who gets it.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function PageThumbnail() {
  const { surface, outline, text, border, chart, primarySoft } = PRINT_COLORS;
  return (
    <Svg aria-hidden width={88} height={110} viewBox="0 0 88 110">
      <Rect x={10} y={6} width={74} height={98} rx={6} fill={outline} transform="rotate(4 47 55)" />
      <Rect x={3} y={3} width={77} height={102} rx={6} fill={surface} />
      <FlowerShape transform="translate(66 16) scale(0.13)" />
      <Path d="M21 54h16v24H21ZM51 54h16v24H51Z" fill={primarySoft} />
      <Path d={BARS_PATH} stroke={chart} strokeWidth={3} />
      <Rect x={12} y={28} width={18} height={18} rx={4} fill={text} />
      <G strokeLinecap="round">
        <Path d="M14 16h24" stroke={text} strokeWidth={4} />
        <Path d="M37 30h33M37 37h26M37 44h30M13 87h57M13 94h38" stroke={border} strokeWidth={3} />
      </G>
    </Svg>
  );
}
