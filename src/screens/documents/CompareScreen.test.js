import { screen } from '@testing-library/react-native';

import { createDocumentDetail, createVersionSummary } from '../../test/documentFixtures';
import { mockRequest } from '../../test/mockServer';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { CompareScreen } from './CompareScreen';

const FILE = { ref: 'file', name: 'terms.pdf' };
const BLOCK = {
  segments: [{ operation: 'insert', text: 'Added words' }],
  style: { kind: 'paragraph', level: 0 },
  oldStyle: null,
  formatChanges: [],
  lineBreak: 'insert',
};

function openCompare(getDiffFields, versionFields) {
  mockRequest('GET /documents/terms', createDocumentDetail());
  mockRequest('GET /documents/terms/diff', ({ params }) => ({
    fromVersion: createVersionSummary(params.from ?? 4, versionFields),
    toVersion: createVersionSummary(params.to ?? 5, versionFields),
    blocks: [],
    addedWordCount: 0,
    removedWordCount: 0,
    ...getDiffFields(params),
  }));
  renderScreen(<CompareScreen />, { id: 'terms' });
}

it('shows the default comparison without waiting for the document', async () => {
  openCompare(() => ({ blocks: [BLOCK] }));
  mockRequest('GET /documents/terms', () => new Promise(() => {}));

  expect(await screen.findByRole('button', { name: 'From v4' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To v5' })).toBeOnTheScreen();
});

it('does not call a layout change "No changes"', async () => {
  openCompare(() => ({ isIdentical: false }));

  expect(await screen.findByText(/Only the layout changed/)).toBeOnTheScreen();
});

it('offers no text comparison for files without text', async () => {
  openCompare(() => ({ canCompareText: false }), { file: FILE });

  expect(await screen.findByText('Visual diff unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compare text' })).toBeNull();
});

it('compares the text of files on request', async () => {
  openCompare(
    ({ includeFileText }) => ({ canCompareText: true, blocks: includeFileText ? [BLOCK] : [] }),
    { file: FILE },
  );

  await pressButton('Compare text');

  expect(await screen.findByText('Added words')).toBeOnTheScreen();
});
