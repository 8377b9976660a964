import { phone, receivePush, tapNotification } from '../../../testing/doubles/notifications';
import { createLocalPushService } from './localPushService';
import { pushService } from './pushService';

const NOTIFICATION = { title: 'High load', body: 'At 60 kW.', data: { siteId: 's', meterId: 'm' } };

function onPhone({ token, denied }) {
  Object.assign(phone, { token, decision: denied ? 'denied' : 'granted' });
  const deliver = ({ title, body, data }) =>
    receivePush({ title, message: body, data: { body: data } });
  const tap = (notification) => {
    deliver(notification);
    tapNotification();
  };
  return { ...pushService, deliver, tap };
}

describe.each([
  ['expo-notifications', onPhone],
  ['scripted', createLocalPushService],
])('the %s PushService', (name, create) => {
  test('gives a token, or null where it is denied or cannot get one', async () => {
    expect(await create({ token: 'abc' }).register()).toBe('abc');
    expect(await create({ token: 'abc', denied: true }).register()).toBeNull();
    expect(await create({ token: null }).register()).toBeNull();
  });

  test('hands over notifications until told to stop', () => {
    const [service, handler] = [create({}), jest.fn()];
    const stop = service.onNotification(handler);
    service.deliver(NOTIFICATION);
    stop();
    service.deliver(NOTIFICATION);
    expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
  });

  test('holds a tap until there is a handler, and hands it over once', () => {
    const [service, handler] = [create({}), jest.fn()];
    service.tap(NOTIFICATION);
    service.onTap(handler)();
    service.onTap(handler)();
    expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
  });
});
