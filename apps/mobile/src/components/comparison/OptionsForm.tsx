import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WHITESPACE_MODES, type ComparisonOptions } from '@lineproof/shared/types/diff';

import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface OptionsFormProps {
  options: ComparisonOptions;
  onChange(changes: Partial<ComparisonOptions>): void;
}

export function OptionsForm({ options, onChange }: OptionsFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('options.case.sensitive')}
          isOn={options.caseMode === 'sensitive'}
          onChange={(isOn) => onChange({ caseMode: isOn ? 'sensitive' : 'insensitive' })}
        />
      </RowGroup>
      <Section title={t('options.whitespaceHeading')}>
        <RowGroup>
          {WHITESPACE_MODES.map((whitespaceMode) => (
            <ListRow
              key={whitespaceMode}
              role="radio"
              aria-checked={whitespaceMode === options.whitespaceMode}
              label={t(`options.whitespace.${whitespaceMode}`)}
              hint={t(`options.whitespaceHint.${whitespaceMode}`)}
              onPress={() => onChange({ whitespaceMode })}
            >
              {whitespaceMode === options.whitespaceMode && (
                <Icon name="checkmark" size={22} color="accent" />
              )}
            </ListRow>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
