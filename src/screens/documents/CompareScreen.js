import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { getDocumentResource } from '../../api/documents';
import { getDiffResource } from '../../api/versions';
import { numberChanges } from '../../components/compare/compareRows';
import { DiffList } from '../../components/compare/DiffList';
import { FileComparison } from '../../components/compare/FileComparison';
import { VersionRange } from '../../components/compare/VersionRange';
import { WordCountPills } from '../../components/documents/VersionRow';
import { useOpenDocument } from '../../components/documents/useOpenDocument';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PillRow } from '../../components/ui/Pill';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../formatting/text';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

function describeEqualText({ fromVersion, toVersion, isIdentical }) {
  if (fromVersion.number === toVersion.number) {
    return { title: 'Same version', message: 'Pick another version above to see what changed.' };
  }
  if (isIdentical) return { title: 'No changes', message: 'These two versions are the same.' };
  return {
    title: 'The words are the same',
    message: toVersion.file
      ? 'The files can still differ in pictures, layout or formatting.'
      : 'Only the layout changed, such as spacing, numbering, dividers or a table’s shape.',
  };
}

function Comparison({ diff, rangePicker, includesFileText, onCompareText }) {
  const styles = useStyles();
  const { paragraphs, changeCount } = useMemo(() => numberChanges(diff.blocks), [diff.blocks]);
  const versionCount = Math.abs(diff.toVersion.number - diff.fromVersion.number);
  const isFile = Boolean(diff.toVersion.file);

  if (changeCount === 0) {
    const showsMetadata = isFile && versionCount > 0 && !includesFileText;
    return (
      <ScreenScrollView>
        {rangePicker}
        {showsMetadata ? (
          <FileComparison diff={diff} onCompareText={onCompareText} />
        ) : (
          <EmptyState icon="equal" {...describeEqualText(diff)} />
        )}
      </ScreenScrollView>
    );
  }

  const hasWordChanges = diff.addedWordCount + diff.removedWordCount > 0;
  const header = (
    <View style={styles.header}>
      {rangePicker}
      <PillRow style={styles.totals}>
        <WordCountPills {...diff} />
        <Text color="textSecondary" variant="caption">
          {hasWordChanges ? 'in ' : 'Formatting or punctuation changed in '}
          {formatCount(versionCount, 'version')}
          {isFile ? ', text only' : ''}
        </Text>
      </PillRow>
    </View>
  );
  return <DiffList changeCount={changeCount} header={header} paragraphs={paragraphs} />;
}

export function CompareScreen() {
  const params = useLocalSearchParams();
  const document = useResource(getDocumentResource(params.id)).data;
  const openDocument = useOpenDocument(params.id);
  const [includesFileText, setIncludesFileText] = useState(false);
  // The server chooses a version that the route does not name.
  const diffResource = useResource(
    getDiffResource(params.id, {
      from: Number(params.from) || undefined,
      to: Number(params.to) || undefined,
      includeFileText: includesFileText,
    }),
  );
  const from = diffResource.data?.fromVersion.number;
  const to = diffResource.data?.toVersion.number;

  function changeRange(changes) {
    setIncludesFileText(false);
    router.setParams({ from, to, ...changes });
  }

  const header = (
    <DetailHeader subtitle={document?.title} title="Compare">
      {document ? (
        <IconButton icon="file-document-outline" label="Open document" onPress={openDocument} />
      ) : null}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ResourceView resource={diffResource} skeleton={<TextSkeleton />}>
        {(diff) => (
          <Comparison
            diff={diff}
            includesFileText={includesFileText}
            key={`${from}-${to}`}
            onCompareText={() => setIncludesFileText(true)}
            rangePicker={
              <VersionRange
                currentVersion={document?.currentVersion}
                diff={diff}
                documentId={params.id}
                lastReadVersion={params.lastRead ?? document?.lastViewedVersion}
                onChange={changeRange}
              />
            }
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: spacing.gap, paddingBottom: 10 },
  totals: { paddingHorizontal: spacing.tight },
}));
