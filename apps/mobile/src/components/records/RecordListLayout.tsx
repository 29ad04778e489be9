import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordListState } from '../../hooks/useRecordList';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ScreenLayout } from '../common/ScreenLayout';
import { SearchField } from '../common/SearchField';

interface RecordListLayoutProps {
  title: string;
  actions?: ReactNode;
  searchPlaceholder: string;
  list: RecordListState<unknown>;
}

/** The large title and search field of a tab. */
export function RecordListLayout({
  title,
  actions,
  searchPlaceholder,
  list,
  children,
}: PropsWithChildren<RecordListLayoutProps>): ReactNode {
  const isSearchable = list.items.length > 0 || list.query !== '' || list.appliedQuery !== '';
  return (
    <ScreenLayout isInTabs>
      <View style={styles.column}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="largeTitle"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <View style={styles.actions}>{actions}</View>
          </View>
          {isSearchable && (
            <SearchField
              placeholder={searchPlaceholder}
              value={list.query}
              onChangeText={list.setQuery}
            />
          )}
        </View>
        {children}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 48,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
});
