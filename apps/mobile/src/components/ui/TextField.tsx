import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, spacing, typography, useColors } from '@/src/theme';

import { Field, type FieldProps, useInputFrameStyles } from './Field';
import { FocusReadinessContext } from './focusReadiness';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useMaxFontScale } from './FontScaleLimit';

export type TextFieldProps = TextInputProps &
  FieldProps & {
    icon?: IconName;
    trailing?: ReactNode;
    isPassword?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hint,
  isLabelHidden,
  icon,
  trailing,
  isPassword,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxFontScale = useMaxFontScale();
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const needsFocus = use(FocusReadinessContext) && autoFocus;
  useImperativeHandle(ref, () => inputRef.current!, []);
  // `TextInput` reads `autoFocus` only when it mounts.
  useEffect(() => {
    if (needsFocus) inputRef.current?.focus();
  }, [needsFocus]);

  return (
    <Field error={error} hint={hint} isLabelHidden={isLabelHidden} label={label}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          !!error && frameStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textSecondary}
          {...(isPassword && {
            autoCapitalize: 'none',
            autoCorrect: false,
            secureTextEntry: !isRevealed,
          })}
          {...props}
          autoFocus={needsFocus}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          ref={inputRef}
          style={[styles.input, style]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The frame shows the focus, so the browser's own outline is removed.
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingVertical: spacing.md,
  },
}));
