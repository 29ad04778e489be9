import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listInvisibleCharacters } from '@lineproof/shared/highlight/listInvisibleCharacters';
import { formatCodePoint } from '@lineproof/shared/text/characters';
import type { LineLocation } from '@lineproof/shared/types/diff';

import type { DiffAnalysis } from '../../hooks/diff/useDiffAnalysis';
import { useLineVersions, type LineVersion } from '../../hooks/diff/useLineVersions';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { LineText } from './LineText';

interface LineInspectorSheetProps {
  analysis: DiffAnalysis;
  lineIndex: number;
  /** Absent for a snapshot, which cannot be edited. */
  onEditLine?(location: LineLocation): void;
  onClose(): void;
}

export function LineInspectorSheet({
  analysis,
  lineIndex,
  onEditLine,
  onClose,
}: LineInspectorSheetProps): ReactNode {
  const { t } = useTranslation();
  const line = useLineVersions(analysis, lineIndex);
  if (!line) return null;
  return (
    <BottomSheet title={t('diff.inspector.title')} onClose={onClose}>
      {line.note && <Banner tone="warning" title={t(`diff.${line.note}`)} />}
      {line.versions.map((version) => (
        <VersionCard key={version.side} version={version} onEditLine={onEditLine} />
      ))}
    </BottomSheet>
  );
}

interface VersionCardProps extends Pick<LineInspectorSheetProps, 'onEditLine'> {
  version: LineVersion;
}

function VersionCard({ version, onEditLine }: VersionCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { text, type, spans, lineNo } = version;
  const side = t(`sides.${version.side}`);
  const invisibleCharacters = listInvisibleCharacters(text);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="smallStrong" style={styles.heading}>
          {t('diff.inspector.heading', { side, lineNo })}
        </AppText>
        <View style={styles.actions}>
          {onEditLine && (
            <Button
              variant="plain"
              label={t('diff.inspector.edit')}
              accessibilityLabel={t('diff.inspector.editLabel', { side })}
              onPress={() => onEditLine(version)}
            />
          )}
          <IconButton
            icon="copy-outline"
            size={20}
            color="accent"
            label={t('diff.inspector.copy', { side })}
            onPress={() => copyText(text)}
          />
        </View>
      </View>
      <View style={[styles.text, type !== 'equal' && styles[type]]}>
        {text === '' ? (
          <AppText variant="small" color="mutedText">
            {t('diff.line.blank')}
          </AppText>
        ) : (
          // Labels are omitted, because a selection would copy them with the text.
          <LineText isSelectable text={text} type={type} spans={spans} />
        )}
      </View>
      {invisibleCharacters.map(({ label, nameKey, codePoint, count }) => (
        <View key={codePoint} style={styles.character}>
          <Badge tone="neutral" label={label} />
          <AppText variant="small" color="mutedText" style={styles.characterName}>
            {t('diff.inspector.invisibleCharacter', {
              name: t(`characters.${nameKey}`),
              codePoint: formatCodePoint(codePoint),
              occurrenceCount: count,
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...getSurfaceStyle(colors), overflow: 'hidden' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.md },
  heading: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row' },
  text: { flexDirection: 'row', padding: space.md, borderTopWidth: 1, borderColor: colors.border },
  insert: { backgroundColor: colors.insertLine },
  delete: { backgroundColor: colors.deleteLine },
  character: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  characterName: { flex: 1 },
}));
