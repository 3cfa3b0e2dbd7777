import type {Invite} from '@dosewren/domain';
import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useServices} from '../../shared/ports/ServicesContext';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Columns, Gutter} from '../../shared/ui/layout';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';

type InviteCodeProps = {invite: Invite};

export const InviteCode = ({
  invite: {code, expiresAt},
}: InviteCodeProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const {clipboard, sharing} = useServices();
  const styles = useStyles();
  const expiry = format.dayAndTime(expiresAt, settings.timeZone, useNow());
  // The spaces make a screen reader spell the code instead of pronouncing it.
  const spelledCode = Array.from(code).join(' ');
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('care.invite.copied') : undefined);

  const copyCode = (): void => {
    clipboard.copy(code);
    setIsCopied(true);
  };
  const shareCode = useMutation({
    mutationFn: () => sharing.shareText(t('care.invite.shareText', {code})),
  });

  return (
    <>
      <View style={styles.panel}>
        <View
          accessible
          role="group"
          aria-label={t('care.invite.codeLabel', {code: spelledCode})}
        >
          <AppText
            variant="display"
            centered
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {code}
          </AppText>
        </View>
        <AppText variant="captionStrong" color="accent" centered>
          {t('care.invite.validity')}
        </AppText>
        <AppText variant="caption" centered>
          {t('care.invite.expiry', {when: expiry})}
        </AppText>
      </View>
      <Gutter>
        <AppText color="muted" centered>
          {t('care.invite.message')}
        </AppText>
      </Gutter>
      {shareCode.isError && (
        <ErrorBanner message={t('care.invite.shareFailed')} />
      )}
      <Columns>
        <Button
          variant="tinted"
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'care.invite.copied' : 'care.invite.copy')}
          onPress={copyCode}
        />
        <Button
          icon={Share2}
          label={t('care.invite.share')}
          onPress={shareCode.mutate}
        />
      </Columns>
    </>
  );
};

const useStyles = themedStyles(({tones}) => ({
  panel: {
    marginVertical: 4,
    paddingHorizontal: sizes.gutter,
    paddingVertical: sizes.cardPadding,
    borderRadius: sizes.radius,
    backgroundColor: tones.accent.tint,
  },
  code: {marginBottom: 8, letterSpacing: 6},
}));
