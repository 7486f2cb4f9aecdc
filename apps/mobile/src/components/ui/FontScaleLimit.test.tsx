import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/src/i18n';

import { ModalSheet } from '../layout/ModalSheet';
import { Screen } from '../layout/Screen';
import { FontScaleLimit, useFontScale } from './FontScaleLimit';
import { Text } from './Text';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('./Icon', () => ({ Icon: 'Icon' }));

test('limits a header and a footer to 140%, but not the content or a sheet that the footer opens', () => {
  const footer = (
    <>
      <Text>Footer</Text>
      <ModalSheet onClose={jest.fn()} title="Title">
        <Text>Sheet</Text>
      </ModalSheet>
    </>
  );
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Screen footer={footer} header={<Text>Header</Text>}>
        <Text>Content</Text>
      </Screen>
    </SafeAreaInsetsContext>,
  );
  expect(
    ['Header', 'Footer', 'Content', 'Sheet'].map(
      (text) => screen.getByText(text).props.maxFontSizeMultiplier,
    ),
  ).toEqual([1.4, 1.4, 2, 2]);
});

test.each([
  [0.85, 1, 1],
  [1.3, 1.3, 1.3],
  [3.57, 2, 1.4],
])(
  'lays out a font scale of %d as %d, and as %d inside a limit',
  (fontScale, expectedScale, expectedLimitedScale) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale });
    expect(renderHook(useFontScale).result.current).toBe(expectedScale);
    expect(renderHook(useFontScale, { wrapper: FontScaleLimit }).result.current).toBe(
      expectedLimitedScale,
    );
  },
);
