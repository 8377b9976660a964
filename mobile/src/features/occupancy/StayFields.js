import { SiteTimeField } from '../../entities/meter/SiteTimeField';
import { SelectField } from '../../shared/forms';
import { QueryView } from '../../shared/ui';
import { useTariffs } from './queries';

const NO_TARIFF = { value: '', label: 'No tariff yet' };

/** The dates and tariff of a stay. */
export function StayFields({ form, meter }) {
  const tariffs = useTariffs();
  return (
    <>
      <SiteTimeField
        form={form}
        name="from"
        label="First day"
        meter={meter}
        hint="For part of a day, add the time after it."
      />
      <SiteTimeField
        form={form}
        name="to"
        label="Last day"
        meter={meter}
        hint="Leave it empty until it is known."
      />
      <QueryView query={tariffs} loading="Loading tariffs…">
        {(items) => (
          <SelectField
            form={form}
            name="tariffId"
            label="Tariff"
            options={[NO_TARIFF, ...items.map(({ id, ref }) => ({ value: id, label: ref }))]}
            hint="It is needed before they can be billed."
          />
        )}
      </QueryView>
    </>
  );
}
