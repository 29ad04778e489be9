import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIDES, type Side } from '@lineproof/shared/types/diff';

import { useScreenSize } from '../../hooks/useScreenSize';
import { space } from '../../theme/metrics';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';

interface DraftHeaderProps {
  title: string;
  isTitleHidden: boolean;
  side: Side;
  onChangeTitle(title: string): void;
  onSelectSide(side: Side): void;
  onSwapSides(): void;
}

/** The title field and the side switch, which share one row on a wide screen. */
export function DraftHeader(props: DraftHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const defaultTitle = t('comparison.untitled');
  return (
    <View style={[styles.header, isWide && styles.row]}>
      {!props.isTitleHidden && (
        <AppTextInput
          aria-label={t('editor.titleLabel')}
          placeholder={defaultTitle}
          returnKeyType="done"
          selectTextOnFocus={props.title === defaultTitle}
          value={props.title}
          onChangeText={props.onChangeTitle}
          style={[styles.title, isWide && styles.fill]}
        />
      )}
      <View style={[styles.row, styles.sideSwitch, isWide && styles.fill]}>
        <View style={styles.fill}>
          <SegmentedControl
            segmentRole="tab"
            values={SIDES}
            selectedValue={props.side}
            getLabel={(side) => t(`sides.${side}`)}
            onSelect={props.onSelectSide}
          />
        </View>
        <IconButton
          isOutlined
          icon="swap-horizontal-outline"
          color="accent"
          label={t('editor.swapSides')}
          onPress={props.onSwapSides}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  sideSwitch: { gap: space.sm },
  title: { fontWeight: '600' },
  fill: { flex: 1 },
});
