import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate, QuestionnaireKind } from '@/services/api/generated';

export type PatientTabParamList = {
  Home: undefined;
  Calendar: { section: 'month' | 'trends' | 'treatments' } | undefined;
  Care: undefined;
  Learn: { section: 'advice' | 'quizzes' } | undefined;
  Record: undefined;
};

export type MidwifeTabParamList = {
  Today: undefined;
  Schedule: { date: CalendarDate } | undefined;
  Patients: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;

  PatientTabs: NavigatorScreenParams<PatientTabParamList> | undefined;
  Questionnaire: { kind: QuestionnaireKind };
  Result: { submissionId: string };
  ResultAnswers: { submissionId: string };
  ResultHistory: undefined;
  Paywall: undefined;
  UrgentCare: undefined;

  DayLog: { date: CalendarDate };
  TreatmentForm: { treatmentId?: string } | undefined;
  ImportHistory: undefined;

  Booking: { rescheduledAppointmentId?: string } | undefined;
  Appointment: { appointmentId: string };
  AppointmentList: undefined;
  Call: { appointmentId: string };
  ExamList: undefined;
  Exam: { examId: string };
  ExamForm: { examId?: string } | undefined;

  Quiz: { quizId: string };
  HealthSummary: undefined;
  ExportPdf: undefined;

  MidwifeTabs: NavigatorScreenParams<MidwifeTabParamList> | undefined;
  PublishSlots: { date: CalendarDate } | undefined;
  Consultation: { appointmentId: string };
  ConsultationNote: { appointmentId: string };
  PatientSummary: { patientId: string };

  Settings: undefined;
  EditProfile: undefined;
  SubscriptionStatus: undefined;
  RecordAccesses: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types useNavigation through this declaration merge.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
