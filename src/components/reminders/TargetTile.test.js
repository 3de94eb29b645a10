import { render, screen } from '@testing-library/react-native';

import { ItemTile } from '../ui/Tiles';
import { TargetTile } from './TargetTile';

it('shows the same badge as the file’s row in a folder', () => {
  const target = { type: 'document', id: 'notes', documentType: 'text' };
  // A listing that release 1.0.0 cached also has the extension.
  const item = { ...target, fileExtension: 'md' };
  render(
    <>
      <ItemTile item={item} />
      <TargetTile target={target} />
    </>,
  );
  expect(screen.getAllByText('TXT', { includeHiddenElements: true })).toHaveLength(2);
});
