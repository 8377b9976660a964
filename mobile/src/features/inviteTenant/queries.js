import { useMutation } from '@tanstack/react-query';
import { postInvitation } from './requests';

export const useInviteTenant = (tenantId) =>
  useMutation({ mutationFn: (values) => postInvitation(tenantId, values), meta: { silent: true } });
