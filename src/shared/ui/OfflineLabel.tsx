import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip} from './Chip';

/** For a header, while what is below it comes from the cache. */
export const OfflineLabel = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Chip
      label={t('common.offline')}
      icon={WifiOff}
      tone="neutral"
      maxFontSizeMultiplier={1.6}
      style={styles.label}
    />
  );
};

const styles = StyleSheet.create({
  label: {alignSelf: 'center'},
});
