import { Button, type ButtonProps } from '@/components/Button';
import { useSignOutMutation } from '@/hooks/useSignOut';

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const signOut = useSignOutMutation();
  return (
    <Button
      variant={variant}
      icon="log-out"
      label="Sign out"
      isBusy={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
