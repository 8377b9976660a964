import { Platform } from 'react-native';
import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchNotices = async (signal) => (await api.get(endpoints.notices, { signal })).items;

export const postSeen = (ids) => api.post(endpoints.noticesSeen, { ids });

export const fetchSettings = (signal) => api.get(endpoints.notificationSettings, { signal });

export const putSettings = (changes) => api.put(endpoints.notificationSettings, changes);

export const postDevice = (pushToken) =>
  api.post(endpoints.devices, { pushToken, platform: Platform.OS });

export const deleteDevice = () => api.delete(endpoints.devices);
