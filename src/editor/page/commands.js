// The toolbar's commands. `apply` adds the command to a Tiptap chain, and `active` holds the
// arguments of `editor.isActive` that make its button appear selected.

function createHeadingCommand(level) {
  return { apply: (chain) => chain.toggleHeading({ level }), active: ['heading', { level }] };
}

function applyLink(chain, href, editor) {
  if (editor.state.selection.empty && !editor.isActive('link')) {
    const text = href.replace(/^(mailto|tel):/, '');
    return chain
      .insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] })
      .unsetMark('link');
  }
  return chain.extendMarkRange('link').setLink({ href });
}

function getListItemType(editor) {
  return editor.isActive('taskItem') ? 'taskItem' : 'listItem';
}

const COMMANDS = {
  undo: { apply: (chain) => chain.undo(), canBeUnavailable: true },
  redo: { apply: (chain) => chain.redo(), canBeUnavailable: true },
  heading1: createHeadingCommand(1),
  heading2: createHeadingCommand(2),
  heading3: createHeadingCommand(3),
  bold: { apply: (chain) => chain.toggleBold(), active: ['bold'] },
  italic: { apply: (chain) => chain.toggleItalic(), active: ['italic'] },
  underline: { apply: (chain) => chain.toggleUnderline(), active: ['underline'] },
  strike: { apply: (chain) => chain.toggleStrike(), active: ['strike'] },
  bulletList: { apply: (chain) => chain.toggleBulletList(), active: ['bulletList'] },
  orderedList: { apply: (chain) => chain.toggleOrderedList(), active: ['orderedList'] },
  taskList: { apply: (chain) => chain.toggleTaskList(), active: ['taskList'] },
  indent: {
    apply: (chain, _, editor) => chain.sinkListItem(getListItemType(editor)),
    canBeUnavailable: true,
  },
  outdent: {
    apply: (chain, _, editor) => chain.liftListItem(getListItemType(editor)),
    canBeUnavailable: true,
  },
  quote: { apply: (chain) => chain.toggleBlockquote(), active: ['blockquote'] },
  link: { apply: applyLink, active: ['link'] },
  removeLink: { apply: (chain) => chain.extendMarkRange('link').unsetLink() },
  table: {
    apply: (chain) => chain.insertTable({ rows: 3, cols: 3, withHeaderRow: true }),
    active: ['table'],
  },
  addRow: { apply: (chain) => chain.addRowAfter() },
  addColumn: { apply: (chain) => chain.addColumnAfter() },
  deleteRow: { apply: (chain) => chain.deleteRow() },
  deleteColumn: { apply: (chain) => chain.deleteColumn() },
  deleteTable: { apply: (chain) => chain.deleteTable() },
};

export function runCommand(editor, name, argument) {
  COMMANDS[name].apply(editor.chain().focus(), argument, editor).run();
}

export function getToolbarState(editor) {
  const names = Object.keys(COMMANDS);
  return {
    activeCommands: names.filter(
      (name) => COMMANDS[name].active && editor.isActive(...COMMANDS[name].active),
    ),
    unavailableCommands: names.filter(
      (name) =>
        COMMANDS[name].canBeUnavailable &&
        !COMMANDS[name].apply(editor.can().chain(), undefined, editor).run(),
    ),
    linkHref: editor.getAttributes('link').href ?? null,
  };
}
