import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { billKeys } from '../../entities/bill/billKeys';
import { refreshLiveData } from '../../entities/meter/queries';
import { useUser } from '../../shared/auth';
import { countOf } from '../../shared/format';
import { openScreen } from '../../shared/navigation/navigationRef';
import { pushService } from '../../shared/push/pushService';
import { showToast } from '../../shared/ui';
import { destinationOf } from './destination';
import { useMarkSeen, usePushRegistration, useUnseenNotices } from './queries';

const NOUNS = { alarms: 'alarm', outages: 'outage', bills: 'bill' };

/** Shows notices while the app is open, from pushes or the server's feed, and follows their taps. */
export function NoticeHost() {
  const { role } = useUser();
  const queryClient = useQueryClient();
  const { data: unseen, dataUpdatedAt } = useUnseenNotices();
  const markSeen = useMarkSeen();
  const shown = useRef(new Set());
  usePushRegistration();

  function noteShown(ids) {
    ids.forEach((id) => shown.current.add(id));
    if (ids.length > 0) markSeen(ids);
  }

  function follow(data) {
    const destination = destinationOf(data, role);
    if (destination) openScreen(...destination);
  }

  function show({ title, body, data }, more = '') {
    const tone = data.billId ? 'brand' : 'warning';
    showToast(`${body ?? ''}${more}`, { title, tone, onPress: () => follow(data) });
    if (data.billId) queryClient.invalidateQueries({ queryKey: billKeys.all });
    else refreshLiveData(queryClient);
  }

  const onPush = useEffectEvent((push) => {
    if (shown.current.has(push.data.noticeId)) return;
    show(push);
    noteShown([push.data.noticeId].filter(Boolean));
  });

  const onTap = useEffectEvent(({ data }) => {
    follow(data);
    noteShown([data.noticeId].filter(Boolean));
  });

  // One toast at a time, for the newest notice and others like it. The rest wait for the next poll.
  const onFeed = useEffectEvent(() => {
    const wasShown = (notice) => shown.current.has(notice.id);
    const fresh = unseen.filter((notice) => !wasShown(notice));
    const alike = fresh.filter((notice) => notice.topic === fresh[0].topic);
    const [newest, ...earlier] = alike;
    const noun = `earlier ${NOUNS[newest?.topic]}`;
    if (newest) show(newest, earlier.length > 0 ? ` And ${countOf(earlier.length, noun)}.` : '');
    noteShown([...alike, ...unseen.filter(wasShown)].map((notice) => notice.id));
  });

  useEffect(() => pushService.onNotification((push) => onPush(push)), []);
  useEffect(() => pushService.onTap((push) => onTap(push)), []);
  useEffect(() => {
    if (dataUpdatedAt) onFeed();
  }, [dataUpdatedAt]);

  return null;
}
