import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DIFF_LAYOUTS,
  DIFF_PALETTES,
  TEXT_FONTS,
  TEXT_SIZES,
} from '@lineproof/shared/types/settings';

import { useSettings } from '../../providers/SettingsProvider';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

export function ViewOptionsForm(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSetting } = useSettings();
  return (
    <>
      <Section title={t('viewOptions.textSize')}>
        <SegmentedControl
          segmentRole="radio"
          values={TEXT_SIZES}
          selectedValue={settings.textSize}
          getLabel={(size) => t(`viewOptions.textSizes.${size}`)}
          getAccessibilityLabel={(size) => t(`viewOptions.textSizeNames.${size}`)}
          onSelect={(size) => updateSetting('textSize', size)}
        />
      </Section>
      <Section title={t('viewOptions.font')}>
        <SegmentedControl
          segmentRole="radio"
          values={TEXT_FONTS}
          selectedValue={settings.textFont}
          getLabel={(font) => t(`viewOptions.fonts.${font}`)}
          onSelect={(font) => updateSetting('textFont', font)}
        />
      </Section>
      <Section title={t('viewOptions.palette')}>
        <SegmentedControl
          segmentRole="radio"
          values={DIFF_PALETTES}
          selectedValue={settings.diffPalette}
          getLabel={(palette) => t(`viewOptions.palettes.${palette}`)}
          onSelect={(palette) => updateSetting('diffPalette', palette)}
        />
      </Section>
      <Section title={t('viewOptions.layout')}>
        <SegmentedControl
          segmentRole="radio"
          values={DIFF_LAYOUTS}
          selectedValue={settings.diffLayout}
          getLabel={(layout) => t(`viewOptions.layouts.${layout}`)}
          onSelect={(layout) => updateSetting('diffLayout', layout)}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          label={t('viewOptions.labels')}
          isOn={settings.showsCharacterLabels}
          onChange={(isOn) => updateSetting('showsCharacterLabels', isOn)}
        />
      </RowGroup>
    </>
  );
}
