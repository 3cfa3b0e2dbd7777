import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, type ViewProps} from 'react-native';
import {useCareCircle} from '../../features/cache/useServerData';
import {useAccountId} from '../../features/session/useSession';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

/** How much of the preceding chip stays visible after scrolling to the selection. */
const SCROLL_MARGIN = 32;

type PersonChipProps = Pick<ViewProps, 'onLayout'> & {
  name: string;
  isSelected: boolean;
  hasMissedDose?: boolean;
  onPress: () => void;
};

const PersonChip = ({
  name,
  isSelected,
  hasMissedDose,
  ...touchableProps
}: PersonChipProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={hasMissedDose ? t('care.switcher.missedDose', {name}) : name}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {hasMissedDose && (
        <Icon
          icon={TriangleAlert}
          color={isSelected ? 'danger' : 'onGradient'}
          size={18}
        />
      )}
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'ink' : 'onGradient'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </AppText>
    </Touchable>
  );
};

/** "Me" stays fixed while the patients scroll. Renders nothing without patients. */
export const PersonSwitcher = (): ReactElement | null => {
  const {t} = useTranslation();
  const styles = useStyles();
  const accountId = useAccountId();
  const {patientId, isSelf, select} = useSelectedPatient();
  // Sorted by name, not urgency, so a chip keeps its position between syncs.
  const patients = [...(useCareCircle().data?.patients ?? [])].sort((a, b) =>
    a.person.name.localeCompare(b.person.name),
  );
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = chipOffsets[patientId];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedOffset - SCROLL_MARGIN),
        animated: false,
      });
    }
  }, [selectedOffset]);

  if (patients.length === 0) {
    return null;
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('care.switcher.label')}
      style={styles.switcher}
    >
      <PersonChip
        name={t('care.switcher.self')}
        isSelected={isSelf}
        onPress={() => select(accountId)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.patients}
      >
        {patients.map(({person, today}) => (
          <PersonChip
            key={person.id}
            name={person.name}
            isSelected={person.id === patientId}
            hasMissedDose={today.missed > 0}
            onPress={() => select(person.id)}
            onLayout={({nativeEvent: {layout}}) =>
              setChipOffsets(offsets => ({...offsets, [person.id]: layout.x}))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  switcher: {
    flexDirection: 'row',
    gap: 8,
    paddingLeft: sizes.gutter,
    paddingBottom: 10,
  },
  scrollView: {
    borderTopLeftRadius: sizes.radius,
    borderBottomLeftRadius: sizes.radius,
  },
  patients: {gap: 8, paddingRight: sizes.gutter},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 200,
    paddingHorizontal: 18,
    borderRadius: sizes.radius,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.panel,
  },
  selectedChip: {borderColor: colors.onGradient, backgroundColor: colors.card},
}));
