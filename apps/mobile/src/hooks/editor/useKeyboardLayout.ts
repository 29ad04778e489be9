import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height, at the user's font scale, that the Editor's controls and a few lines need. */
const MIN_HEIGHT_FOR_CONTROLS = 440;

interface KeyboardLayout {
  isKeyboardVisible: boolean;
  /** True while the on-screen keyboard edits a side's text. */
  isTyping: boolean;
  /** True while typing leaves room for the input alone. */
  isMinimal: boolean;
  setIsTextFocused(isFocused: boolean): void;
}

export function useKeyboardLayout(): KeyboardLayout {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isTextFocused, setIsTextFocused] = useState(false);
  const isTyping = isTextFocused && keyboardHeight > 0;
  return {
    isKeyboardVisible: keyboardHeight > 0,
    isTyping,
    isMinimal: isTyping && (height - keyboardHeight) / fontScale < MIN_HEIGHT_FOR_CONTROLS,
    setIsTextFocused,
  };
}
