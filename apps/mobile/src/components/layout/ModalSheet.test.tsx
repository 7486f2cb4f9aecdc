import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '@/src/i18n';

import { TextField } from '../ui/TextField';
import { ModalSheet } from './ModalSheet';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../ui/Icon', () => ({ Icon: 'Icon' }));

test('focuses an autoFocus field at once on iOS, and after the dialog is shown on Android', () => {
  const inputRef = createRef();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ModalSheet onClose={jest.fn()} title="Rename">
        <TextField autoFocus label="Name" ref={inputRef} />
      </ModalSheet>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(Platform.OS === 'ios');
  expect(inputRef.current.focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});
