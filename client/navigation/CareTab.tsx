import { ScreenTitle } from '@/components/Heading';
import { Screen } from '@/components/Screen';

export function CareTab() {
  return (
    <Screen chrome="tabBar">
      <ScreenTitle title="Care" />
    </Screen>
  );
}
