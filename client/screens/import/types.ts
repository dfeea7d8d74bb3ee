import type { ButtonProps } from '@/components/Button';

/** The props of every page that offers the file picker. */
export interface FilePageProps {
  /** Why the latest read or save failed. */
  error: unknown;
  chooseFileProps: Pick<ButtonProps, 'isBusy' | 'onPress'>;
}
