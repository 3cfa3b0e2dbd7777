import type {ReactElement} from 'react';
import type {IntakeWarning} from '../../features/doses/getIntakeWarnings';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {Banner} from '../../shared/ui/Banner';

type WarningNotesProps = {warnings: IntakeWarning[]};

export const WarningNotes = ({warnings}: WarningNotesProps): ReactElement[] => {
  const wording = useDoseWording();
  const now = useNow();
  return warnings.map((warning, index) => (
    <Banner
      key={index}
      tone="warning"
      message={wording.warning(warning, now)}
    />
  ));
};
