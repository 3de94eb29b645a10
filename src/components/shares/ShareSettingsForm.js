import { createStyles, spacing } from '../../theme';
import { ReminderField } from '../reminders/ReminderField';
import { Card, Divider } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { ExpiryField } from './ExpiryField';
import { OpenerLimitField } from './OpenerLimitField';
import { getWatermark, MAX_LABEL_LENGTH, MAX_WATERMARK_LENGTH } from './shareRules';
import { WatermarkPreview } from './WatermarkPreview';

/** `onChange` receives the changed fields of `settings`. */
export function ShareSettingsForm({ settings, documentType, labelError, onChange }) {
  const styles = useStyles();
  const watermark = getWatermark(settings.watermark, settings.recipientLabel);
  return (
    <>
      <Card>
        <TextField
          autoCapitalize="words"
          error={labelError}
          label="Recipient"
          maxLength={MAX_LABEL_LENGTH}
          onChangeText={(recipientLabel) => onChange({ recipientLabel })}
          placeholder="A company or a person"
          value={settings.recipientLabel}
        />
        <TextField
          label="Watermark"
          maxLength={MAX_WATERMARK_LENGTH}
          onChangeText={(text) => onChange({ watermark: text })}
          placeholder={watermark || 'The recipient’s name'}
          value={settings.watermark}
        />
        <WatermarkPreview watermark={watermark || 'Recipient'} />
      </Card>
      <Card>
        <OpenerLimitField
          hint="Each phone or computer that opens the link uses one."
          onChange={(openerLimitText) => onChange({ openerLimitText })}
          value={settings.openerLimitText}
        />
        <ExpiryField
          label="Expires after"
          onChange={(expiry) => onChange({ expiry })}
          value={settings.expiry}
        />
      </Card>
      <Card style={styles.switches}>
        <SwitchRow
          description="Asks the recipient to confirm"
          icon="check-decagram-outline"
          label="Require confirmation"
          onValueChange={(requireConfirm) => onChange({ requireConfirm })}
          value={settings.requireConfirm}
        />
        {settings.requireConfirm ? (
          <>
            <Divider />
            <ReminderField
              label="Remind me unless confirmed"
              onChange={(reminderDate) => onChange({ reminderDate })}
              value={settings.reminderDate}
            />
          </>
        ) : null}
        {documentType === 'other' ? (
          <>
            <Divider />
            <SwitchRow
              description="This kind of file has no preview. A download is tracked, but carries no watermark."
              icon="download-outline"
              label="Allow download"
              onValueChange={(allowDownload) => onChange({ allowDownload })}
              value={settings.allowDownload}
            />
          </>
        ) : null}
      </Card>
    </>
  );
}

const useStyles = createStyles(() => ({
  switches: { gap: spacing.tight, paddingVertical: spacing.gap },
}));
