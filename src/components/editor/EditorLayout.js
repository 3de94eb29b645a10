import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { OFFLINE_MESSAGE } from '../../api/errors';
import { RichTextView } from '../../editor/RichTextView';
import { requireOnline } from '../../hooks/useAction';
import { useIsOnline } from '../../stores/connection';
import { createStyles, spacing } from '../../theme';
import { DetailHeader } from '../layout/Headers';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { EditorToolbar } from './EditorToolbar';

const INITIAL_TOOLBAR_STATE = {
  activeCommands: [],
  unavailableCommands: ['undo', 'redo', 'indent', 'outdent'],
  linkHref: null,
};

/** The editing screen. A new `content` object is loaded; `children` go above the text. */
export function EditorLayout({ title, subtitle, content, canSave, onChange, onSave, children }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const editorRef = useRef(null);
  const [toolbarState, setToolbarState] = useState(INITIAL_TOOLBAR_STATE);

  function pressSave() {
    // Blurring closes the keyboard, and makes the page report its last keystrokes.
    editorRef.current.blur();
    if (requireOnline()) onSave();
  }

  const renderHistoryButton = (command, label) => (
    <IconButton
      disabled={toolbarState.unavailableCommands.includes(command)}
      icon={command}
      label={label}
      onPress={() => editorRef.current.runCommand(command)}
    />
  );
  const header = (
    <DetailHeader backIcon="close" backLabel="Close editor" subtitle={subtitle} title={title}>
      {renderHistoryButton('undo', 'Undo')}
      {renderHistoryButton('redo', 'Redo')}
      <Button disabled={!canSave} isCompact label="Save" onPress={pressSave} style={styles.save} />
    </DetailHeader>
  );
  return (
    <Screen footer={<EditorToolbar editorRef={editorRef} state={toolbarState} />} header={header}>
      <ScrollView
        contentContainerStyle={styles.noticeList}
        keyboardShouldPersistTaps="handled"
        style={styles.notices}
      >
        {isOnline ? null : (
          <Notice icon="cloud-off-outline" tone="warning">
            {OFFLINE_MESSAGE}. Your text stays on this phone as a draft.
          </Notice>
        )}
        {children}
      </ScrollView>
      <RichTextView
        contentKey={content}
        html={content.html}
        isEditable
        onChange={onChange}
        onToolbarStateChange={setToolbarState}
        ref={editorRef}
        style={styles.editor}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  save: { marginHorizontal: spacing.tight },
  notices: { flexGrow: 0, maxHeight: '40%' },
  noticeList: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  editor: { marginHorizontal: spacing.gutter, marginVertical: spacing.gap },
}));
