import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EditorSide } from '../../hooks/editor/useEditorSide';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getSurfaceStyle } from '../../theme/surfaces';
import { SectionInput } from './SectionInput';
import { SectionNavigator } from './SectionNavigator';
import { TextCounter } from './TextCounter';

interface TextCardProps {
  editorSide: EditorSide;
  toolbar: ReactNode;
  /** Shows only the input and the counter, for the space that a keyboard leaves. */
  isMinimal: boolean;
  onGoToLine(): void;
  onFocusChange(isFocused: boolean): void;
}

export function TextCard({
  editorSide,
  toolbar,
  isMinimal,
  onGoToLine,
  onFocusChange,
}: TextCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {!isMinimal && toolbar}
      {!isMinimal && editorSide.sectionPosition && (
        <SectionNavigator
          position={editorSide.sectionPosition}
          onPrevious={editorSide.showPreviousSection}
          onNext={editorSide.showNextSection}
          onGoToLine={onGoToLine}
        />
      )}
      <SectionInput
        key={editorSide.inputKey}
        side={editorSide.side}
        value={editorSide.inputValue}
        initialCaretOffset={editorSide.initialCaretOffset}
        onChangeText={editorSide.changeText}
        onFocusChange={onFocusChange}
      />
      <TextCounter metrics={editorSide.metrics} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...getSurfaceStyle(colors), flexGrow: 1, overflow: 'hidden' },
}));
