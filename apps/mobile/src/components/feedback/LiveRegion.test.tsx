import { render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { Field } from '../ui/Field';
import { Banner } from './Banner';
import { LiveRegion } from './LiveRegion';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('../ui/Icon', () => ({ Icon: 'Icon' }));

const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

/** Android reads the live region itself, so a second announcement would repeat it. */
function expectAnnouncements(texts) {
  expect(announceText.mock.calls).toEqual(
    Platform.OS === 'ios' ? texts.map((text) => [text, { queue: true }]) : [],
  );
}

beforeEach(() => {
  announceText.mockClear();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

test('announces a banner and a field error when they appear, but not standing advice', () => {
  render(
    <>
      <Banner icon="warning" message="Try again" title="Offline" tone="warning" />
      <Banner icon="warning" isStatic title="Standing advice" tone="warning" />
      <Field error="Enter a name" label="Name" />
    </>,
  );
  expectAnnouncements(['Offline. Try again', 'Enter a name']);
});

test('announces only the changes of a region without a role', () => {
  render(<LiveRegion textParts={['Syncing']} />);
  screen.rerender(<LiveRegion textParts={['Synced']} />);
  screen.rerender(<LiveRegion textParts={['Synced', undefined]} />);
  expectAnnouncements(['Synced']);
  expect(screen.root).toHaveProp('aria-live', 'polite');
});

test('announces nothing that appeared while its screen was covered', () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  render(<LiveRegion role="alert" textParts={['Offline']} />);
  jest.mocked(useIsFocused).mockReturnValue(true);
  screen.rerender(<LiveRegion role="alert" textParts={['Offline']} />);
  expectAnnouncements([]);
});
