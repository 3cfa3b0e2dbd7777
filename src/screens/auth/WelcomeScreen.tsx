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
import {Card} from '../../shared/ui/Card';
import {Gutter} from '../../shared/ui/layout';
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
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <BrandHero />
        <Card style={styles.card}>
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
        </Card>
      </ScrollView>
      <Gutter
        style={{
          paddingTop: sizes.gutter,
          paddingBottom: insets.bottom + sizes.cardGap,
        }}
      >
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
      </Gutter>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.card},
  content: {flexGrow: 1},
  card: {marginTop: -sizes.cardRadius, paddingVertical: sizes.cardRadius},
}));
