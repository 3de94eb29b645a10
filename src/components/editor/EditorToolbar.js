import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ApiError } from '../../api/errors';
import { normalizeLink } from '../../editor/links';
import { createStyles, radii, spacing } from '../../theme';
import { useBottomInset } from '../layout/Footer';
import { showActionSheet } from '../overlays/ActionSheet';
import { promptForText } from '../overlays/TextPromptSheet';
import { playSelectionHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';

// Each entry is a command of the page, its label and its icon.
const BUTTONS = [
  ['bold', 'Bold', 'format-bold'],
  ['italic', 'Italic', 'format-italic'],
  ['underline', 'Underline', 'format-underline'],
  ['heading1', 'Heading 1', 'format-header-1'],
  ['heading2', 'Heading 2', 'format-header-2'],
  ['bulletList', 'Bulleted list', 'format-list-bulleted'],
  ['orderedList', 'Numbered list', 'format-list-numbered'],
  ['taskList', 'Checklist', 'format-list-checks'],
  ['link', 'Link', 'link-variant'],
  ['table', 'Table', 'table'],
  ['quote', 'Quote', 'format-quote-close'],
  ['heading3', 'Heading 3', 'format-header-3'],
  ['strike', 'Strikethrough', 'format-strikethrough-variant'],
  ['indent', 'Indent', 'format-indent-increase'],
  ['outdent', 'Remove indent', 'format-indent-decrease'],
];
const TABLE_ACTIONS = [
  ['addRow', 'Add row below', 'table-row-plus-after'],
  ['addColumn', 'Add column after', 'table-column-plus-after'],
  ['deleteRow', 'Delete row', 'table-row-remove'],
  ['deleteColumn', 'Delete column', 'table-column-remove'],
  ['deleteTable', 'Delete table', 'table-remove'],
];

async function editLink(editor, currentHref) {
  const result = await promptForText({
    title: currentHref ? 'Edit link' : 'Add link',
    subtitle: currentHref && 'Clear the address to remove the link.',
    label: 'Web or email address',
    placeholder: 'example.com/terms',
    submitLabel: 'Apply',
    initialValue: currentHref ?? '',
    isOptional: Boolean(currentHref),
    autoCapitalize: 'none',
    autoCorrect: false,
    inputMode: 'url',
    onSubmit(address) {
      const href = address && normalizeLink(address);
      if (href === null) throw new ApiError('invalid_link', 'Enter a web or email address.');
      return { href };
    },
  });
  if (result) editor.runCommand(result.href ? 'link' : 'removeLink', result.href);
}

function showTableMenu(editor) {
  editor.blur();
  return showActionSheet({
    title: 'Table',
    actions: TABLE_ACTIONS.map(([command, label, icon]) => ({
      label,
      icon,
      isDestructive: command.startsWith('delete'),
      onPress: () => editor.runCommand(command),
    })),
  });
}

/** `editorRef` is the ref of an editable `RichTextView`, and `state` its last toolbar state. */
export function EditorToolbar({ editorRef, state }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function pressButton(command) {
    const editor = editorRef.current;
    playSelectionHaptic();
    if (command === 'link') editLink(editor, state.linkHref);
    else if (command === 'table' && state.activeCommands.includes('table')) showTableMenu(editor);
    else editor.runCommand(command);
  }

  return (
    <View style={[styles.toolbar, { paddingBottom }]}>
      <ScrollView
        aria-label="Formatting"
        contentContainerStyle={styles.buttons}
        horizontal
        keyboardShouldPersistTaps="always"
        role="toolbar"
        showsHorizontalScrollIndicator={false}
      >
        {BUTTONS.map(([command, label, icon]) => {
          const isActive = state.activeCommands.includes(command);
          return (
            <IconButton
              aria-selected={isActive}
              color={isActive ? 'accent' : 'text'}
              disabled={state.unavailableCommands.includes(command)}
              icon={icon}
              key={command}
              label={label}
              onPress={() => pressButton(command)}
              style={isActive && styles.activeButton}
            />
          );
        })}
      </ScrollView>
      {isKeyboardVisible ? (
        <IconButton
          color="textSecondary"
          icon="keyboard-close-outline"
          label="Hide keyboard"
          onPress={() => editorRef.current.blur()}
          style={styles.keyboardButton}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  buttons: { gap: 2, padding: spacing.tight },
  activeButton: { backgroundColor: colors.accentSoft, borderRadius: radii.control },
  keyboardButton: { borderLeftColor: colors.border, borderLeftWidth: 1 },
}));
