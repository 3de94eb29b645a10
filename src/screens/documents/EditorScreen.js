import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { getDocumentResource } from '../../api/documents';
import { saveVersion } from '../../api/versions';
import { promptToSave } from '../../components/documents/SaveSheet';
import { useLeaveDocument } from '../../components/documents/useOpenDocument';
import {
  askHowToLeave,
  confirmConflictingDiscard,
  confirmDraftDiscard,
  confirmReopening,
  copyRichText,
} from '../../components/editor/draftOverlays';
import { DraftNotice } from '../../components/editor/DraftNotice';
import { EditorLayout } from '../../components/editor/EditorLayout';
import { StrandedDraftNotices } from '../../components/editor/StrandedDraftNotices';
import { useEditorDrafts } from '../../components/editor/useEditorDrafts';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { showError, useAction } from '../../hooks/useAction';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { goBack } from '../../navigation/routes';
import { strandDrafts } from '../../offline/drafts/strandedDrafts';
import { invalidateResources } from '../../stores/resources';
import { useMembership } from '../../stores/session';
import { showSnackbar } from '../../stores/snackbar';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

function DocumentEditor({ document, drafts }) {
  const { working } = drafts;
  const isStale = Boolean(working) && working.baseVersion < document.currentVersion;
  const latestContent = {
    html: document.contentHtml,
    baseHtml: document.contentHtml,
    baseVersion: document.currentVersion,
  };
  // What was last loaded into the page. Without unsaved text, it follows the latest version.
  const [content, setContent] = useState(working ? { ...working, isDraft: true } : latestContent);
  if (!working && content.baseVersion !== document.currentVersion) setContent(latestContent);

  // Sheets and dialogs outlive the render that opened them, and the text can change meanwhile.
  const draftsRef = useRef(drafts);
  useEffect(() => {
    draftsRef.current = drafts;
  });

  const allowLeaving = useUnsavedGuard(Boolean(working), async () => {
    const choice = await askHowToLeave();
    if (choice === 'discard') await draftsRef.current.discardWorking();
    return Boolean(choice);
  });

  const [resolveConflict] = useAction(async () => {
    invalidateResources();
    if (!(await confirmReopening())) return;
    const { html } = draftsRef.current.working;
    draftsRef.current.markWorkingConflicting();
    setContent(latestContent);
    await copyRichText(html);
  });

  // The change note of a save that met a conflict.
  const [unsavedNote, setUnsavedNote] = useState('');

  const [saveDraft] = useAction(async () => {
    const result = await promptToSave({
      documentId: document.id,
      title: `Save as v${content.baseVersion + 1}`,
      subtitle: document.title,
      submitLabel: 'Save version',
      initialNote: unsavedNote,
      onSave(note) {
        const { id, html, baseVersion } = draftsRef.current.working;
        return saveVersion(document.id, { id, baseVersion, note, contentHtml: html });
      },
    });
    if (result?.isStale) {
      setUnsavedNote(result.note);
      await resolveConflict();
    }
    if (!result?.saved) return;
    await draftsRef.current.discardWorking();
    const hasEarlierDraft = draftsRef.current.conflicting.length > 0;
    if (hasEarlierDraft && (await confirmConflictingDiscard()))
      await draftsRef.current.discardAll();
    allowLeaving();
    goBack();
    showSnackbar(`Saved as v${result.saved.number}`);
  });

  async function discardRestoredDraft() {
    if (!(await confirmDraftDiscard())) return;
    draftsRef.current.discardWorking();
    setContent(latestContent);
  }

  // The member's own newer version can be this text, saved by a request whose response was lost.
  const { memberId } = useMembership();
  const isSaveRefused = isStale && document.updatedBy.id !== memberId;
  return (
    <EditorLayout
      canSave={Boolean(working)}
      content={content}
      onChange={(html) => drafts.setWorking(html, content)}
      onSave={isSaveRefused ? resolveConflict : saveDraft}
      subtitle={document.title}
      title="Edit"
    >
      {isStale ? (
        <Notice
          action={{ label: 'Resolve', onPress: resolveConflict }}
          icon="alert-outline"
          tone="warning"
        >
          {`v${document.currentVersion} was saved while you were editing v${working.baseVersion}.`}
        </Notice>
      ) : null}
      {content.isDraft && working && !isStale ? (
        <Notice action={{ label: 'Discard', onPress: discardRestoredDraft }} icon="pencil-outline">
          You’re continuing your unsaved draft.
        </Notice>
      ) : null}
      {drafts.conflicting.map((draft) => (
        <DraftNotice
          draft={draft}
          key={draft.id}
          onDiscard={() => draftsRef.current.discardConflicting(draft.id)}
        />
      ))}
    </EditorLayout>
  );
}

/** What shows in place of the editor, with the drafts that the member cannot continue. */
function EditorFallback({ documentId, resource, drafts, isEditable }) {
  const styles = useStyles();
  const leaveDocument = useLeaveDocument(documentId);
  const document = resource.data;
  const refusal = (
    <>
      <View style={styles.notices}>
        {drafts.working ? (
          <DraftNotice draft={drafts.working} onDiscard={drafts.discardWorking} />
        ) : null}
        {drafts.conflicting.map((draft) => (
          <DraftNotice
            draft={draft}
            key={draft.id}
            onDiscard={() => drafts.discardConflicting(draft.id)}
          />
        ))}
      </View>
      <EmptyState
        action={{ label: 'Go back', onPress: goBack }}
        icon="pencil-off-outline"
        message={
          document?.kind === 'file'
            ? 'A file is changed by replacing it with a new one.'
            : 'Your role lets you read this document, but not change it.'
        }
        title="You can’t edit this"
      />
    </>
  );
  return (
    <Screen header={<DetailHeader subtitle={document?.title} title="Edit" />}>
      <StrandedDraftNotices itemId={documentId} style={styles.notices} />
      <ResourceView onBack={leaveDocument} resource={resource} skeleton={<TextSkeleton />}>
        {() => (isEditable ? <TextSkeleton /> : refusal)}
      </ResourceView>
    </Screen>
  );
}

export function EditorScreen() {
  const { id } = useLocalSearchParams();
  const resource = useResource(getDocumentResource(id));
  const drafts = useEditorDrafts(id);
  const document = resource.data;
  const isEditable = document?.kind === 'richtext' && document.allowedActions.includes('edit');

  // Keystrokes can store the document's text again after a revalidation has stranded the draft.
  const { memberId } = useMembership();
  const isHidden = resource.error?.status === 403;
  useEffect(() => {
    if (isHidden) strandDrafts(memberId, new Set([id])).catch(showError);
  }, [isHidden, memberId, id]);

  if (isEditable && !drafts.isLoading) {
    return <DocumentEditor document={document} drafts={drafts} key={drafts.replacementCount} />;
  }

  return (
    <EditorFallback documentId={id} drafts={drafts} isEditable={isEditable} resource={resource} />
  );
}

const useStyles = createStyles(() => ({
  notices: { gap: spacing.gap, marginHorizontal: spacing.gutter },
}));
