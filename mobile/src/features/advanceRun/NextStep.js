import { nextStep } from '@emc/rules/runStates';
import { openCheckCount } from '../../entities/billingRun/runLooks';
import { useOnline } from '../../shared/api/connection';
import { countOf } from '../../shared/format';
import { Button, Row, Text } from '../../shared/ui';
import { useStep } from './queries';
import { STEPS } from './steps';

function obstacleTo(run) {
  if (run.status !== 'draft') return null;
  if (!run.monthEnded) return 'A preview: the month has not ended at every site.';
  if (run.stale) return 'Recalculate before you approve.';
  if (run.openBlockers > 0) return `Put ${countOf(run.openBlockers, 'blocker')} right to approve.`;
  if (run.openWarnings > 0) return `${countOf(run.openWarnings, 'warning')} to review first.`;
  return null;
}

/** The one thing to do next: the run's next step, or the checks that stand in its way. */
export function NextStep({ run, onReviewChecks }) {
  const step = nextStep(run.status);
  const { label, icon, tone, hint } = STEPS[step];
  const action = useStep(step, run);
  const online = useOnline();
  const obstacle = obstacleTo(run);
  const reviewsFirst = openCheckCount(run) > 0 && run.monthEnded && !run.stale;
  return (
    <>
      <Text variant="secondary" center>
        {online ? (obstacle ?? hint) : `${label} needs a connection.`}
      </Text>
      <Row wrap>
        {reviewsFirst && <Button label="Review checks" grows onPress={onReviewChecks} />}
        <Button
          label={label}
          icon={reviewsFirst ? undefined : icon}
          tone={tone}
          grows
          {...action}
          disabled={action.disabled || obstacle !== null}
        />
      </Row>
    </>
  );
}
