import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { pushService } from '../../shared/push/pushService';
import {
  deleteDevice,
  fetchNotices,
  fetchSettings,
  postDevice,
  postSeen,
  putSettings,
} from './requests';

const POLL_MS = 10_000;

const keys = {
  unseen: ['notices', 'unseen'],
  settings: ['notices', 'settings'],
  denied: ['notices', 'denied'],
  registration: ['notices', 'registration'],
};

const NOT_KEPT = { meta: { persist: false } };

export const useUnseenNotices = () =>
  useQuery({
    queryKey: keys.unseen,
    queryFn: ({ signal }) => fetchNotices(signal),
    refetchInterval: POLL_MS,
    ...NOT_KEPT,
  });

/** A failure is no loss: the notice stays in the feed, and is marked again from there. */
export const useMarkSeen = () =>
  useMutation({ mutationFn: postSeen, meta: { silent: true } }).mutate;

/** Checked again whenever the app comes to the front, as after a visit to the system's settings. */
export const usePushDenied = () =>
  useQuery({ queryKey: keys.denied, queryFn: () => pushService.isDenied(), ...NOT_KEPT }).data;

/** Keeps the server's copy of this phone's token current, through refusals and changed tokens. */
export function usePushRegistration() {
  const queryClient = useQueryClient();
  async function register() {
    const token = await pushService.register();
    const denied = await pushService.isDenied();
    queryClient.setQueryData(keys.denied, denied);
    const known = queryClient.getQueryData(keys.registration);
    if (token && token !== known?.token) await postDevice(token);
    if (denied && !known?.denied) await deleteDevice();
    return { token, denied };
  }
  useQuery({ queryKey: keys.registration, queryFn: register, ...NOT_KEPT });
}

export const useNotificationSettings = () =>
  useQuery({
    queryKey: keys.settings,
    queryFn: ({ signal }) => fetchSettings(signal),
    ...useWhileVisible(false),
  });

export function useChangeSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: putSettings,
    onMutate: () => queryClient.cancelQueries({ queryKey: keys.settings }),
    onSuccess: (settings, changes) =>
      queryClient.setQueryData(keys.settings, (known) => ({ ...known, ...changes })),
  });
}
