import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

interface GoToLineSheetProps {
  lineCount: number;
  onGo(lineNo: number): void;
  onClose(): void;
}

export function GoToLineSheet({ lineCount, onGo, onClose }: GoToLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState('');
  // NFKC converts the full-width digits of Japanese keyboards.
  const lineNo = Number(value.normalize('NFKC'));
  const isValid = Number.isInteger(lineNo) && lineNo >= 1 && lineNo <= lineCount;

  function submit(): void {
    if (isValid) onGo(lineNo);
  }

  return (
    <BottomSheet
      title={t('editor.section.goToLine')}
      closeLabel={t('common.cancel')}
      footer={<Button label={t('editor.section.go')} isDisabled={!isValid} onPress={submit} />}
      onClose={onClose}
    >
      <Section title={t('editor.section.lineNumber')}>
        <AppTextInput
          aria-label={t('editor.section.lineNumber')}
          autoFocus
          inputMode="numeric"
          value={value}
          onChangeText={setValue}
          onSubmitEditing={submit}
        />
        <AppText variant="small" color={value === '' || isValid ? 'mutedText' : 'dangerText'}>
          {t('editor.section.lineRange', { lineCount })}
        </AppText>
      </Section>
    </BottomSheet>
  );
}
