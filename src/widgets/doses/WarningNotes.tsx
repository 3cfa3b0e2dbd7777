import type {DosingWarning} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {Banner} from '../../shared/ui/Banner';

type WarningNotesProps = {warnings: DosingWarning[]};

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
