import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SwipeableCardProps {
  onPress(): void;
  onDelete(): void;
}

/** A card that reveals Delete on a swipe, and offers it to screen readers as an action. */
export function SwipeableCard({
  onPress,
  onDelete,
  children,
}: PropsWithChildren<SwipeableCardProps>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cardBacking}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={styles.actionArea}>
          <Touchable aria-label={t('common.delete')} onPress={handleDelete} style={styles.action}>
            <Icon name="trash-outline" size={24} color="dangerFillText" />
            <AppText
              variant="smallStrong"
              color="dangerFillText"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('common.delete')}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      <Touchable
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        // While the card is swiped, a tap closes it.
        onPress={() => !isOpen && onPress()}
        style={styles.card}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  // Hides the Delete button behind a pressed, translucent card.
  cardBacking: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.background },
  card: { ...getSurfaceStyle(colors), flexGrow: 1, gap: 6, padding: 14 },
  actionArea: { paddingLeft: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: 80,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
}));
