import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { StepMarker } from './StepMarker';

/** A step that can be started, with its guidance. */
export function StepRow({ step, isCurrent }) {
  const hasPills = isCurrent || step.needsAttachment;
  return (
    <ListRow
      isTopAligned={hasPills || Boolean(step.guidance)}
      leading={<StepMarker order={step.order} tone="accent" />}
    >
      <Text isBold>{step.title}</Text>
      {step.guidance ? (
        <Text color="textSecondary" variant="caption">
          {step.guidance}
        </Text>
      ) : null}
      {hasPills ? (
        <PillRow>
          {isCurrent ? <Pill label="Current step" tone="accent" /> : null}
          {step.needsAttachment ? <Pill icon="paperclip" label="Needs an attachment" /> : null}
        </PillRow>
      ) : null}
    </ListRow>
  );
}

/** A step that waits for the earlier ones, or that an abandoned run never reached. */
export function LockedStepRow({ step }) {
  return (
    <ListRow
      accessory={<Icon name="lock-outline" size={20} />}
      leading={<StepMarker order={step.order} />}
      title={step.title}
      titleColor="textSecondary"
    />
  );
}
