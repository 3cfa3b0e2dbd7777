import type {ComponentProps, ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {themedStyles} from '../../shared/theme/useTheme';
import {ErrorState} from '../../shared/ui/ErrorState';

/** For a failure outside any navigator. */
export const FailureScreen = (
  failure: ComponentProps<typeof ErrorState>,
): ReactElement => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState {...failure} />
      </ScrollView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, justifyContent: 'center'},
}));
