import { formatShortMoment } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { ListRow } from '../ui/ListRow';
import { Pill, PillRow } from '../ui/Pill';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tiles';
import { describeEvent, describeOpenerMarks, describeVisits } from './describeShare';

const MOBILE_DEVICE_PATTERN = /iPhone|iPad|Android/;

export function OpenerRow({ opener, currentVersion }) {
  const marks = describeOpenerMarks(opener, currentVersion);
  const icon = MOBILE_DEVICE_PATTERN.test(opener.deviceLabel) ? 'cellphone' : 'laptop';
  return (
    <ListRow
      isTopAligned
      leading={<IconTile icon={icon} tone="neutral" />}
      subtitle={describeVisits(opener)}
      title={joinDetails(opener.recipientName, opener.deviceLabel)}
    >
      {marks.length > 0 ? (
        <PillRow>
          {marks.map((mark) => (
            <Pill key={mark.label} {...mark} />
          ))}
        </PillRow>
      ) : null}
    </ListRow>
  );
}

export function ShareEventRow({ event }) {
  const { title, icon, tone } = describeEvent(event);
  return (
    <ListRow
      accessory={
        <Text color="textSecondary" variant="metadata">
          {formatShortMoment(event.at)}
        </Text>
      }
      leading={<IconTile icon={icon} tone={tone} />}
      subtitle={joinDetails(event.recipientName, event.deviceLabel)}
      title={title}
    />
  );
}
