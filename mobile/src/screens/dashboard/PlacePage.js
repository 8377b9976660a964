import { useNavigation } from '@react-navigation/native';
import { Attention } from '../../features/liveFigures/Attention';
import { Headline } from '../../features/liveFigures/Headline';
import { ListScreen, Section, SimulatedNotice, Text } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

/**
 * The page of every level: its figures, what needs attention in it, and its `parts`. A level whose
 * parts are meters gives no `whereIs`, as its list already starts with those that need attention.
 */
export function PlacePage({ query, scope, whereIs, within, parts, ...list }) {
  const navigation = useNavigation();
  const place = hasDataToShow(query) ? query.data : undefined;
  const items = place?.[parts.key];
  const header = items?.length > 0 && (
    <>
      {within ? <Text variant="secondary">{within(place)}</Text> : <SimulatedNotice />}
      <Headline place={place} />
      {whereIs && (
        <Attention
          place={place}
          whereIs={whereIs}
          onOpen={(meter) => navigation.navigate('Device', { meterId: meter.id })}
          onSeeAll={() => navigation.navigate('Attention', scope)}
        />
      )}
      <Section title={parts.title} action={parts.action} />
    </>
  );
  return (
    <ListScreen
      query={query}
      loading="Loading live figures…"
      header={header}
      // The header takes most of the first screenful.
      firstRows={4}
      items={items}
      empty={parts.empty}
      {...list}
    />
  );
}
