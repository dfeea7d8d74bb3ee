import { formatDate } from '@/lib/date/formatDate';
import type { Subscription } from '@/services/api/generated';

export function describeSubscription(
  { status, expiresAt }: Subscription,
  isEntitled: boolean,
): { title: string; message: string } {
  const endDate = expiresAt && formatDate(expiresAt, 'full');
  if (status === 'none') {
    return {
      title: 'You are on the free plan',
      message:
        'Avens Plus adds your risk score and a diary of your cycle, symptoms and treatments.',
    };
  }
  if (status === 'expired') {
    return {
      title: 'Avens Plus has ended',
      message: `${endDate ? `It ended on ${endDate}. ` : ''}You can still read and export everything you recorded.`,
    };
  }
  if (!isEntitled) {
    return {
      title: 'Renewal not confirmed',
      message:
        'We have not been able to check your subscription. Connect to the internet and check again.',
    };
  }
  if (status === 'grace') {
    return {
      title: 'Payment needs attention',
      message: `Your last payment did not go through. Update your payment method ${endDate ? `by ${endDate}` : 'soon'} to keep Avens Plus.`,
    };
  }
  return {
    title: 'Avens Plus is active',
    message: `${endDate ? `Paid until ${endDate}. ` : ''}It renews monthly unless cancelled.`,
  };
}
