import { Stack } from '@/navigation/stack';
import { CallScreen } from '@/screens/call/CallScreen';

export const callRoutes = (
  <Stack.Screen
    name="Call"
    component={CallScreen}
    options={{
      title: 'Video call',
      headerShown: false,
      animation: 'slide_from_bottom',
      gestureEnabled: false,
    }}
  />
);
