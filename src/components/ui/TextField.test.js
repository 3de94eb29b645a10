import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('announces its error to a screen reader', () => {
  render(<TextField error="Enter your name." label="Your name" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name.');
});
