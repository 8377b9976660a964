import { useMutation } from '@tanstack/react-query';
import { takeInUser, useUser } from '../../shared/auth';
import { putPassword } from './requests';

export function useSetOrganisationPassword() {
  const user = useUser();
  return useMutation({
    mutationFn: putPassword,
    onSuccess: () => takeInUser({ ...user, hasPassword: true }),
    // The mutation cache would otherwise hold the passwords for a while.
    gcTime: 0,
    meta: { silent: true },
  });
}
