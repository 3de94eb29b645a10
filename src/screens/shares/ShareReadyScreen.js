import { router, useLocalSearchParams } from 'expo-router';

import { getSharePreviewResource, getShareResource } from '../../api/shares';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TriggerSwitch } from '../../components/reminders/TriggerSwitch';
import { describeEnd } from '../../components/shares/describeShare';
import { RecipientPreview } from '../../components/shares/RecipientPreview';
import { sendShareLink, ShareLink } from '../../components/shares/ShareLink';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatCount, joinDetails } from '../../formatting/text';
import { useAction } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';
import { createStyles, radii } from '../../theme';

export function ShareReadyScreen() {
  const styles = useStyles();
  const { id } = useLocalSearchParams();
  const resource = useResource(getShareResource(id));
  // In parallel with the share, because `RecipientPreview` mounts only after it.
  useResource(getSharePreviewResource(id));
  const share = resource.data;
  const [sendLink] = useAction(() => sendShareLink(share));

  const header = (
    <DetailHeader
      backIcon="close"
      backLabel="Done"
      subtitle={share && `For ${share.recipientLabel}`}
      title="Link ready"
    />
  );
  const footer = share && (
    <Footer>
      <ButtonRow>
        <Button
          icon="chart-timeline-variant"
          label="Track"
          onPress={() => router.replace(routes.share(id))}
          variant="soft"
        />
        <Button icon="export-variant" label="Send link" onPress={sendLink} />
      </ButtonRow>
    </Footer>
  );
  return (
    <Screen footer={footer} header={header}>
      <ResourceView resource={resource} skeleton={<TextSkeleton />}>
        {() => (
          <ScreenScrollView>
            <Card>
              <ShareLink share={share} />
              <Text color="textSecondary" variant="caption">
                {joinDetails(
                  `Opens on ${formatCount(share.maxOpeners, 'device')}`,
                  describeEnd(share),
                )}
              </Text>
            </Card>
            <TriggerSwitch
              description="You always hear of a confirmation"
              label="Tell me when it’s opened"
              target={{ type: 'document', id: share.document.id }}
              trigger="share_opened"
            />
            <SectionHeader
              action={{ label: 'Full screen', onPress: () => router.push(routes.sharePreview(id)) }}
              title="What they’ll see"
            />
            <RecipientPreview shareId={id} style={styles.preview} />
          </ScreenScrollView>
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    borderColor: colors.accentBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    minHeight: 360,
    overflow: 'hidden',
  },
}));
