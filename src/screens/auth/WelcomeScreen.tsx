import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSession} from '../../features/session/useSession';
import type {EntryScreenProps} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Gutter} from '../../shared/ui/layout';
import {LightStatusBar} from '../../shared/ui/LightStatusBar';
import {BrandHero} from '../../widgets/auth/BrandHero';
import {SignOutSheet} from '../../widgets/settings/SignOutSheet';

export const WelcomeScreen = ({
  navigation,
}: EntryScreenProps<'Welcome'>): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isExpired = useSession().status === 'expired';
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <LightStatusBar />
      <BrandHero />
      <View
        style={[styles.card, {paddingBottom: insets.bottom + sizes.radius}]}
      >
        <Gutter style={styles.texts}>
          <AppText role="heading" variant="title" centered>
            {t(isExpired ? 'auth.welcome.expiredTitle' : 'auth.welcome.title')}
          </AppText>
          <AppText color="muted" centered>
            {t(
              isExpired
                ? 'auth.welcome.expiredMessage'
                : 'auth.welcome.message',
            )}
          </AppText>
        </Gutter>
        <Button
          label={t('auth.welcome.signIn')}
          onPress={() => navigation.navigate('Email')}
        />
        {isExpired && (
          <Button
            variant="link"
            label={t('settings.signOut.label')}
            onPress={() => setIsSigningOut(true)}
          />
        )}
      </View>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScrollView>
  );
};

const useStyles = themedStyles(({colors}) => ({
  content: {flexGrow: 1},
  texts: {marginBottom: 28},
  card: {
    gap: 8,
    marginTop: -sizes.cardRadius,
    paddingTop: sizes.cardRadius,
    paddingHorizontal: sizes.gutter,
    borderTopLeftRadius: sizes.cardRadius,
    borderTopRightRadius: sizes.cardRadius,
    backgroundColor: colors.card,
  },
}));
