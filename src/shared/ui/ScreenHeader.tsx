import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
};

export const ScreenHeader = ({
  title,
  subtitle,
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
        {/* The header never scrolls away, so a long name must leave room below. */}
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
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
  leading: {paddingLeft: 12},
});
