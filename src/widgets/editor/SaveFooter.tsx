import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {NeedsInternet} from '../common/NeedsInternet';

type SaveFooterProps = {
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
};

export const SaveFooter = ({
  isSaving,
  error,
  onSave,
}: SaveFooterProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  // With large text, a banner above the keyboard would cover the focused field.
  const showsBanners = useKeyboardState(({isVisible}) => !isVisible);
  return (
    <>
      {showsBanners && <NeedsInternet message={t('editor.needsInternet')} />}
      {showsBanners && isOnline && error && (
        <ErrorBanner message={format.error(error)} />
      )}
      <Button
        label={t('common.save')}
        busy={isSaving}
        disabled={!isOnline}
        onPress={() => {
          Keyboard.dismiss();
          onSave();
        }}
      />
    </>
  );
};
