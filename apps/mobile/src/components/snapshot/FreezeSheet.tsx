import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_CHARACTER_COUNT } from '@lineproof/shared/constants/limits';
import { countCharacters } from '@lineproof/shared/text/characters';

import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { SplitRow } from '../common/SplitRow';

interface FreezeSheetProps {
  note: string;
  isSaving: boolean;
  hasFailed: boolean;
  onChangeNote(note: string): void;
  onFreeze(): void;
  onClose(): void;
}

export function FreezeSheet(props: FreezeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('freeze.action')}
      closeLabel={t('common.cancel')}
      onClose={props.onClose}
      footer={
        <View style={styles.stack}>
          {props.hasFailed && (
            <Banner title={t('errors.saveFailed.title')} hint={t('errors.saveFailed.hint')} />
          )}
          <Button
            icon="snow-outline"
            label={t('freeze.action')}
            isBusy={props.isSaving}
            onPress={props.onFreeze}
          />
        </View>
      }
    >
      <AppText color="mutedText">{t('freeze.hint')}</AppText>
      <View style={styles.stack}>
        <AppTextInput
          multiline
          aria-label={t('freeze.noteLabel')}
          placeholder={t('freeze.notePlaceholder')}
          value={props.note}
          onChangeText={props.onChangeNote}
          style={styles.note}
        />
        <SplitRow>
          <AppText variant="caption" color="mutedText">
            {t('freeze.noteLabel')}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {t('format.ratio', {
              value: countCharacters(props.note),
              limit: MAX_NOTE_CHARACTER_COUNT,
            })}
          </AppText>
        </SplitRow>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  note: { height: 108, paddingTop: space.md, textAlignVertical: 'top' },
});
