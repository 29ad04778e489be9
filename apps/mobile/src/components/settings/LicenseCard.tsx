import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PackageLicense } from '../../licenses/loadLicenses';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function LicenseCard({ license }: { license: PackageLicense }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowGroup>
      <ListRow
        label={license.name}
        hint={`${license.version} · ${license.license}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" />
      </ListRow>
      {isExpanded && (
        <View style={styles.text}>
          {license.text.split(/\n\s*\n/).map((paragraph, index) => (
            <AppText key={index} selectable variant="caption" color="mutedText">
              {paragraph.replace(/\s+/g, ' ').trim()}
            </AppText>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ text: { gap: space.sm, padding: space.lg } });
