import { ScreenTitle } from '@/components/Heading';
import { Screen } from '@/components/Screen';

export function CalendarScreen() {
  return (
    <Screen chrome="tabBar">
      <ScreenTitle title="Calendar" />
    </Screen>
  );
}
