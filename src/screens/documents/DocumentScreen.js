import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { getDocumentResource } from '../../api/documents';
import { getVersionResource } from '../../api/versions';
import {
  DocumentActionBar,
  OlderVersionActionBar,
} from '../../components/documents/DocumentActionBar';
import { DocumentContent } from '../../components/documents/DocumentContent';
import { DocumentHeader } from '../../components/documents/DocumentHeader';
import { DocumentHeading } from '../../components/documents/DocumentHeading';
import { DocumentNotices } from '../../components/documents/DocumentNotices';
import { FindBar } from '../../components/documents/FindBar';
import { SelectionBar } from '../../components/documents/SelectionBar';
import { useFind } from '../../components/documents/useFind';
import { useReadMark } from '../../components/documents/useReadMark';
import { useFirstView } from '../../components/files/useFirstView';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/ui/Notice';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

/** The fields of a document that describe its current version, in the shape of any other version. */
function getCurrentVersion(document) {
  const { contentHtml, file, preview, documentType, approvalStatus } = document;
  return {
    number: document.currentVersion,
    author: document.updatedBy,
    createdAt: document.updatedAt,
    contentHtml,
    file,
    preview,
    documentType,
    approvalStatus,
  };
}

function DocumentView({ resource, version, firstView, params }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const document = resource.data;
  const isCurrent = version.number === document.currentVersion;
  const unreadRange = useReadMark(isCurrent ? document : undefined);
  const find = useFind(params.query);
  const readerRef = useRef(null);
  const [anchor, setAnchor] = useState(null);
  const [isScrolled, setIsScrolled] = useState(false);
  // A quote in a file can be shown only in its extracted text.
  const [isTextView, setIsTextView] = useState(Boolean(params.commentId));

  function changeTextView(isShown) {
    setIsTextView(isShown);
    setIsScrolled(false);
    setAnchor(null);
  }

  function composeComment(intent) {
    const { anchorText: quote, anchorPrefix: prefix, anchorSuffix: suffix } = anchor;
    readerRef.current.clearSelection();
    setAnchor(null);
    const commentParams = { quote, prefix, suffix, intent, version: version.number };
    router.push(routes.comments(document.id, commentParams));
  }

  function renderFooter() {
    if (anchor) return <SelectionBar anchorText={anchor.anchorText} onCompose={composeComment} />;
    if (find.isOpen) return <FindBar find={find} />;
    if (isCurrent) return <DocumentActionBar document={document} />;
    return <OlderVersionActionBar document={document} number={version.number} />;
  }

  // The heading gives its space to the text once the member scrolls or types a query, and on a
  // narrow screen to any match.
  const isHeadingHidden = isScrolled || (find.isOpen && (isNarrow || !find.isFromSearch));
  const heading = isHeadingHidden ? null : (
    <DocumentHeading document={document} version={version} />
  );
  const header = (
    <DocumentHeader
      document={document}
      isTextView={isTextView}
      onFind={find.openFind}
      onTextViewChange={changeTextView}
      showsTitle={isHeadingHidden}
      version={version}
    />
  );
  return (
    <Screen footer={renderFooter()} header={header}>
      <ResourceView resource={resource}>
        {() => (
          <>
            <View style={styles.summary}>
              <ScreenScrollView contentContainerStyle={styles.summaryContent} resource={resource}>
                {isNarrow ? null : heading}
                {isHeadingHidden && !params.query ? null : (
                  <DocumentNotices
                    document={document}
                    unreadRange={unreadRange}
                    version={version}
                  />
                )}
                {version.file && isTextView ? (
                  <Notice
                    action={{ label: 'Show the file', onPress: () => changeTextView(false) }}
                    icon="format-text"
                    tone="neutral"
                  >
                    Text only. Select a passage to comment on it.
                  </Notice>
                ) : null}
                {/* Where the summary can overflow, the notices come first and stay whole. */}
                {isNarrow ? heading : null}
              </ScreenScrollView>
            </View>
            <DocumentContent
              document={document}
              find={find}
              firstView={firstView}
              focusedCommentId={params.commentId}
              initialPage={Number(params.page) || undefined}
              isTextView={isTextView}
              onScrolledChange={setIsScrolled}
              onSelectionChange={setAnchor}
              ref={readerRef}
              version={version}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}

export function DocumentScreen() {
  const params = useLocalSearchParams();
  const resource = useResource(getDocumentResource(params.id));
  const versionResource = useResource(
    params.version ? getVersionResource(params.id, params.version) : null,
  );
  const firstView = useFirstView(params);
  const document = resource.data;
  const version = params.version ? versionResource.data : document && getCurrentVersion(document);
  if (document && version) {
    return (
      <DocumentView
        firstView={firstView}
        key={params.id}
        params={params}
        resource={resource}
        version={version}
      />
    );
  }
  return (
    <Screen header={<DetailHeader />}>
      <ResourceView
        resource={document ? versionResource : resource}
        skeleton={<TextSkeleton hasHeading />}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  summary: { maxHeight: '60%' },
  summaryContent: { paddingBottom: spacing.gap },
}));
