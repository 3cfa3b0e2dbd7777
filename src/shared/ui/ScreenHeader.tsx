import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {OfflineLabel} from './OfflineLabel';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  isOffline?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
};

export const ScreenHeader = ({
  title,
  subtitle,
  isOffline,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          onPress={onBack}
        />
      )}
      <View style={[styles.titles, !onBack && styles.leading]}>
        <View style={styles.titleRow}>
          {/* The header is fixed, so an uncapped 80-character title would fill the window. */}
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {isOffline && <OfflineLabel />}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: 4,
    paddingVertical: 6,
  },
  titles: {flex: 1, paddingRight: 8},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  leading: {paddingLeft: 12},
});
