import { CLOSABLE_OPTIONS } from '@/navigation/screenOptions';
import { Stack } from '@/navigation/stack';
import { AppointmentListScreen } from '@/screens/booking/AppointmentListScreen';
import { AppointmentScreen } from '@/screens/booking/AppointmentScreen';
import { BookingScreen } from '@/screens/booking/BookingScreen';
import { ExamFormScreen } from '@/screens/exam/ExamFormScreen';
import { ExamListScreen } from '@/screens/exam/ExamListScreen';
import { ExamScreen } from '@/screens/exam/ExamScreen';

export const careRoutes = (
  <>
    <Stack.Screen
      name="Booking"
      component={BookingScreen}
      options={({ route }) => ({
        title: route.params?.rescheduledAppointmentId ? 'Choose a new time' : 'Book a consultation',
      })}
    />
    <Stack.Screen
      name="Appointment"
      component={AppointmentScreen}
      options={{ title: 'Appointment' }}
    />
    <Stack.Screen
      name="AppointmentList"
      component={AppointmentListScreen}
      options={{ title: 'Your appointments' }}
    />
    <Stack.Screen name="ExamList" component={ExamListScreen} options={{ title: 'Your exams' }} />
    <Stack.Screen name="Exam" component={ExamScreen} options={{ title: 'Exam' }} />
    <Stack.Screen
      name="ExamForm"
      component={ExamFormScreen}
      options={({ route }) => ({
        ...CLOSABLE_OPTIONS,
        title: route.params?.examId ? 'Edit exam' : 'Add an exam',
      })}
    />
  </>
);
