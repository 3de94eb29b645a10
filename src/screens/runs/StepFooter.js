import { getErrorMessage, OFFLINE_MESSAGE } from '../../api/errors';
import { Footer } from '../../components/layout/Footer';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useIsOnline } from '../../stores/connection';
import { createStyles } from '../../theme';
import { getBlockingReason } from './stepRules';

const DRAFT_KEPT_MESSAGE = 'Your draft stays on this phone.';

/** `form` is the result of `useStepForm`. */
export function StepFooter({ form }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const blockingReason = isOnline
    ? getBlockingReason(form.step, form)
    : `${OFFLINE_MESSAGE}. ${DRAFT_KEPT_MESSAGE}`;
  const hasFailed = form.error && !blockingReason;
  const message = hasFailed
    ? `${getErrorMessage(form.error)} ${DRAFT_KEPT_MESSAGE}`
    : blockingReason;

  return (
    <Footer>
      {message ? (
        <Text
          aria-live="polite"
          color={hasFailed ? 'error' : 'textSecondary'}
          style={styles.message}
          variant="caption"
        >
          {message}
        </Text>
      ) : null}
      <Button
        disabled={Boolean(blockingReason) || form.isLocked}
        isBusy={form.isSubmitting}
        label={`Finish step ${form.step.order}`}
        onPress={form.submitStep}
      />
    </Footer>
  );
}

const useStyles = createStyles(() => ({ message: { textAlign: 'center' } }));
