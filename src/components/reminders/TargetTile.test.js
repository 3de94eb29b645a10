import { render, screen } from '@testing-library/react-native';

import { ItemTile } from '../ui/Tiles';
import { TargetTile } from './TargetTile';

it('shows the same badge as the file’s row in a folder', () => {
  const target = { type: 'document', id: 'notes', documentType: 'text', fileExtension: 'md' };
  render(
    <>
      <ItemTile item={target} />
      <TargetTile target={target} />
    </>,
  );
  expect(screen.getAllByText('MD', { includeHiddenElements: true })).toHaveLength(2);
});
