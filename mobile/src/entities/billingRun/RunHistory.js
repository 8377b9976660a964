import dayjs from 'dayjs';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Card, Divider, Section, Text } from '../../shared/ui';

const LATEST = 4;

/** Who did what and when, newest first. A run has no one site, so times are the phone's. */
export function RunHistory({ history }) {
  const [showsAll, setShowsAll] = useState(false);
  const entries = history.slice(showsAll ? 0 : -LATEST).reverse();
  const toggle = {
    label: showsAll ? 'Show latest' : `Show all ${history.length}`,
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <Section title="History" action={history.length > LATEST ? toggle : undefined}>
      <Card>
        {entries.map(({ message, by, at }, index) => (
          <Fragment key={history.length - index}>
            {index > 0 && <Divider />}
            <View>
              <Text variant="label">{message}</Text>
              <Text variant="secondary">
                {by ?? 'Automatic'} • {dayjs(at).format('D MMM YYYY, HH:mm')}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
