import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { createDocument } from '../../api/documents';
import { promptToSave } from '../../components/documents/SaveSheet';
import { askHowToLeave } from '../../components/editor/draftOverlays';
import { EditorLayout } from '../../components/editor/EditorLayout';
import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { TextSkeleton } from '../../components/ui/Skeleton';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { routes } from '../../navigation/routes';

const MAX_TITLE_LENGTH = 120;
const EMPTY_DRAFT = { title: '', html: '<p></p>' };

function NewDocumentEditor({ folderId, draft, setDraft, discardDraft }) {
  const values = draft ?? EMPTY_DRAFT;
  const [content] = useState({ html: values.html });
  const [titleError, setTitleError] = useState(null);

  // The save sheet outlives the render that opened it, and the text can change meanwhile.
  const valuesRef = useRef(values);
  useEffect(() => {
    valuesRef.current = values;
  });

  // `id` becomes the document's id: resending the same draft creates one document.
  const updateDraft = (changes) => setDraft({ ...values, ...changes, id: randomUUID() });

  const allowLeaving = useUnsavedGuard(draft !== null, async () => {
    const choice = await askHowToLeave();
    if (choice === 'discard') await discardDraft();
    return Boolean(choice);
  });

  const [saveDocument] = useAction(async () => {
    if (!values.title.trim()) {
      setTitleError('Give the document a title.');
      return;
    }
    const result = await promptToSave({
      title: 'Save as v1',
      subtitle: values.title,
      submitLabel: 'Create document',
      onSave(note) {
        const { id, title, html } = valuesRef.current;
        return createDocument({ id, folderId, title, note, contentHtml: html });
      },
    });
    if (!result?.saved) return;
    await discardDraft();
    allowLeaving();
    router.replace(routes.document(result.saved.id));
  });

  return (
    <EditorLayout
      canSave={draft !== null}
      content={content}
      onChange={(html) => updateDraft({ html })}
      onSave={saveDocument}
      subtitle="Rich-text document"
      title="New"
    >
      <TextField
        autoFocus={draft === null}
        error={titleError}
        isLabelHidden
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(title) => {
          setTitleError(null);
          updateDraft({ title });
        }}
        placeholder="Title"
        value={values.title}
      />
    </EditorLayout>
  );
}

export function NewDocumentScreen() {
  const { folderId } = useLocalSearchParams();
  const draftState = useDraft(`new-document/${folderId}`);
  if (draftState.draft !== undefined) {
    return (
      <NewDocumentEditor folderId={folderId} key={draftState.replacementCount} {...draftState} />
    );
  }
  return (
    <Screen header={<DetailHeader title="New" />}>
      <TextSkeleton />
    </Screen>
  );
}
