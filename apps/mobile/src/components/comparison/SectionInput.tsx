import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Side } from '@lineproof/shared/types/diff';

import { MONOSPACE_FONT } from '../../theme/metrics';
import { AppTextInput } from '../common/AppTextInput';

/** An input cannot take focus until the screen or sheet above it has finished closing. */
const FOCUS_DELAY_MS = 400;

interface SectionInputProps {
  side: Side;
  value: string;
  /** When set, the input takes focus on mount with the caret at this offset. */
  initialCaretOffset: number | null;
  onChangeText(value: string): void;
  onFocusChange(isFocused: boolean): void;
}

/** Remount it to show another section: that resets its scroll position, caret and undo history. */
export function SectionInput({
  side,
  value,
  initialCaretOffset,
  onChangeText,
  onFocusChange,
}: SectionInputProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [caretOffset, setCaretOffset] = useState(initialCaretOffset);

  useEffect(() => {
    if (caretOffset === null) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [caretOffset]);

  // An input that unmounts while focused reports no blur.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);

  return (
    <View style={styles.frame}>
      <AppTextInput
        ref={inputRef}
        isBordered={false}
        aria-label={t(`editor.textLabel.${side}`)}
        placeholder={t(`editor.placeholder.${side}`)}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        value={value}
        selection={caretOffset === null ? undefined : { start: caretOffset, end: caretOffset }}
        onChangeText={onChangeText}
        onFocus={() => {
          // From here on the user controls the selection.
          setCaretOffset(null);
          onFocusChange(true);
        }}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 68 },
  // Absolute positioning makes the input scroll instead of growing with its text.
  input: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    fontFamily: MONOSPACE_FONT,
    fontSize: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
