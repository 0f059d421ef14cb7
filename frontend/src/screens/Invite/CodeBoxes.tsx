import { CODE_LENGTH, tidyCode } from '@respite/core/accounts/invitation-code';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { makeStyles, radius } from '../../theme';
import type { Answers } from './useJoining';

/** The code in whatever was typed or pasted, a whole invitation link included. */
export function codeIn(text: string): string {
  return tidyCode(text.replace(/.*invite\//is, ''))
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

interface Props {
  control: Control<Answers>;
  autoFocus: boolean;
  onDone: () => void;
}

/** One real field lies unseen over the boxes, so that pasting and screen readers simply work. */
export function CodeBoxes({ control, autoFocus, onDone }: Props): ReactNode {
  const { t } = useTranslation('joining');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'code' });
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(field.value.length, CODE_LENGTH - 1) : -1;

  const boxes = Array.from({ length: CODE_LENGTH }, (_, place) => (
    <View
      key={place}
      style={[
        styles.box,
        place < field.value.length && styles.filled,
        fieldState.error && styles.faulty,
        place === cursor && styles.cursor,
      ]}
    >
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {field.value[place]}
      </Text>
    </View>
  ));

  function change(text: string) {
    const added = text.startsWith(field.value) ? codeIn(text.slice(field.value.length)) : '';
    // A whole code, pasted after what was there, replaces it.
    field.onChange(added.length === CODE_LENGTH ? added : codeIn(text));
  }

  return (
    <Column gap="xs">
      <Text variant="chip" color="secondary" aria-hidden>
        {t('invite.code')}
      </Text>
      <View>
        <Row gap="xs" aria-hidden>
          {boxes.slice(0, CODE_LENGTH / 2)}
          <View style={styles.dash} />
          {boxes.slice(CODE_LENGTH / 2)}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={t('invite.code')}
          aria-invalid={fieldState.invalid}
          value={field.value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={onDone}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          // Android's suggestions would repeat letters that are changed as they are typed.
          keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' })}
          enterKeyHint="next"
          submitBehavior="submit"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  box: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field - 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  filled: { borderColor: tints.brand, backgroundColor: tints.brand },
  faulty: { borderColor: colors.error },
  cursor: { borderColor: colors.brand },
  dash: { width: 8, height: 2, borderRadius: 1, backgroundColor: colors.outline },
  // iOS sends no touches to a view fainter than this.
  unseen: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
