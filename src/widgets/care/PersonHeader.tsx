import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/ui/AppText';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {PersonAvatar} from './PersonAvatar';

type PersonHeaderProps = {name: string; caption: string; trailing?: ReactNode};

export const PersonHeader = ({
  name,
  caption,
  trailing,
}: PersonHeaderProps): ReactElement => {
  const isCramped = useIsCramped();
  return (
    <View style={styles.header}>
      {!isCramped && <PersonAvatar name={name} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
