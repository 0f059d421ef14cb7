import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { fonts, makeStyles, MAX_TEXT_SCALE, space, useTheme } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  right?: ReactNode;
  ref?: Ref<React.ComponentRef<typeof TextInput>>;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  ) : null;
}

export function Input({
  label,
  hideLabel,
  icon,
  hint,
  error,
  right,
  secureTextEntry,
  style,
  ...input
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="chip" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <PaperInput
        mode="outlined"
        dense
        error={Boolean(error)}
        outlineColor={input.value ? colors.brand : colors.border}
        style={styles.box}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        // The focus stays, for correcting what is refused.
        submitBehavior={input.multiline ? 'newline' : input.onSubmitEditing && 'submit'}
        secureTextEntry={secureTextEntry && !revealed}
        {...(input as ComponentProps<typeof PaperInput>)}
        // Paper's own layout has a fixed height, which would cut large text.
        render={(field) => (
          <Row gap="none" style={styles.row}>
            {icon && (
              <Row style={styles.icon}>
                <Icon name={icon} size={20} color="secondary" />
              </Row>
            )}
            <TextInput
              {...(field as TextInputProps)}
              placeholderTextColor={colors.secondary}
              style={[styles.input, input.multiline && styles.multiline, style]}
            />
            {secureTextEntry && (
              <IconButton
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(revealed ? 'hidePassword' : 'showPassword')}
                color="secondary"
                onPress={() => setRevealed(!revealed)}
              />
            )}
            {right}
          </Row>
        )}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface Props<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `Input` bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { backgroundColor: colors.inset },
  row: { minHeight: 52, paddingRight: space.xs },
  icon: { paddingLeft: 14, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
