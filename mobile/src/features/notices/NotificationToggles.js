import { TOPIC_SETTINGS, TOPICS_OF_ROLE } from '@emc/rules/noticeTopics';
import { Fragment } from 'react';
import { Linking } from 'react-native';
import { useOnline } from '../../shared/api/connection';
import { useUser } from '../../shared/auth';
import { Card, Divider, Notice, QueryView, Stack, SwitchRow, Text } from '../../shared/ui';
import { useChangeSettings, usePushDenied } from './queries';

const WORDS = {
  alarms: { label: 'Alarms', description: 'When a rule is breached' },
  outages: { label: 'Outages', description: 'When a meter stops reporting' },
  bills: { label: 'New bills', description: 'When a bill is sent to you' },
};

function Toggle({ topic, settings }) {
  const online = useOnline();
  const change = useChangeSettings();
  const name = TOPIC_SETTINGS[topic];
  return (
    <SwitchRow
      {...WORDS[topic]}
      value={(change.isPending ? change.variables : settings)[name]}
      disabled={!online || change.isPending}
      onChange={(value) => change.mutate({ [name]: value })}
    />
  );
}

/** `query` is `useNotificationSettings()`, which the screen holds so that it can refresh it. */
export function NotificationToggles({ query }) {
  const { role } = useUser();
  const denied = usePushDenied();
  return (
    <Stack>
      {denied && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Notifications are off"
          message="This phone does not let the app notify you while it is closed."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <QueryView query={query} loading="Loading your settings…">
        {(settings) => (
          <>
            <Card>
              {TOPICS_OF_ROLE[role].map((topic, index) => (
                <Fragment key={topic}>
                  {index > 0 && <Divider />}
                  <Toggle topic={topic} settings={settings} />
                </Fragment>
              ))}
            </Card>
            {!settings.hasPushRelay && (
              <Text variant="secondary">
                Notices appear while the app is open. Your organisation has not set up push to
                closed phones.
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Stack>
  );
}
