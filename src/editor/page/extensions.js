import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';

import { isAllowedLink } from '../links';

// The checkbox comes from the node view; the stored markup holds only the attribute.
const StoredTaskItem = TaskItem.extend({
  parseHTML: () => [{ tag: 'li[data-type="taskItem"]', priority: 51 }],
  renderHTML: ({ HTMLAttributes }) => ['li', { 'data-type': 'taskItem', ...HTMLAttributes }, 0],
});

// Columns size to their content, so pasted widths and alignments are dropped.
const StoredTable = Table.extend({ renderHTML: () => ['table', ['tbody', 0]] });
const cellOverrides = {
  addAttributes: () => ({
    colspan: { default: 1 },
    rowspan: { default: 1 },
    colwidth: { default: null, parseHTML: () => null, rendered: false },
  }),
};

/** The document schema. Whatever it can produce must pass the server's `sanitize_html`. */
export const schemaExtensions = [
  StarterKit.configure({
    dropcursor: false,
    trailingNode: false,
    link: {
      openOnClick: false,
      defaultProtocol: 'https',
      HTMLAttributes: { target: null, rel: null },
      isAllowedUri: isAllowedLink,
      shouldAutoLink: isAllowedLink,
    },
  }),
  TaskList,
  StoredTaskItem.configure({ nested: true }),
  StoredTable.configure({ cellMinWidth: 96 }),
  TableRow,
  TableHeader.extend(cellOverrides),
  TableCell.extend(cellOverrides),
];
