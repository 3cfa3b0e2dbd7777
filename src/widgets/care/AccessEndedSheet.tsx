import type {Person} from '@dosewren/domain';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnAccessEnded} from '../../features/care/useOnAccessEnded';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Gutter} from '../../shared/ui/layout';
import {Sheet} from '../../shared/ui/sheets/Sheet';

/**
 * Shown when the selected patient's link ends and the selection falls back to the
 * user's own account. It is modal, so a tap meant for the patient's dose cannot
 * record one of the user's own.
 */
export const AccessEndedSheet = (): ReactElement | null => {
  const {t} = useTranslation();
  const [patient, setPatient] = useState<Person | null>(null);
  useOnAccessEnded(setPatient);
  const closeSheet = (): void => setPatient(null);

  return (
    patient && (
      <Sheet visible title={t('care.accessEnded.title')} onClose={closeSheet}>
        <IconDisc icon={UserRoundMinus} tone="neutral" />
        <Gutter>
          <AppText color="muted" centered>
            {t('care.accessEnded.message', {name: patient.name})}
          </AppText>
        </Gutter>
        <Button label={t('common.continue')} onPress={closeSheet} />
      </Sheet>
    )
  );
};
