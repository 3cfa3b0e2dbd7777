import type {Dose} from '@dosewren/domain';
import type {ReactElement} from 'react';
import type {PatientView} from '../../features/view/patientView';
import {usePatientView} from '../../features/view/usePatientView';
import {DoseFlow} from './DoseFlow';
import {DoseRow, type DoseRowProps} from './DoseRow';
import {useDoseRowProps} from './useDoseRowProps';

type RowsProps = Pick<DoseRowProps, 'lead'> & {doses: readonly Dose[]};

const Rows = ({
  view,
  doses,
  lead,
}: RowsProps & {view: PatientView}): ReactElement[] => {
  const rowPropsOf = useDoseRowProps(view);
  return doses.map(dose => (
    <DoseRow key={dose.id} {...rowPropsOf(dose)} lead={lead} />
  ));
};

type DoseListProps = RowsProps & {patientId: string};

/** A few rows for a card, each of which opens its dose's sheet. */
export const DoseList = ({patientId, ...rows}: DoseListProps): ReactElement => {
  const {view} = usePatientView(patientId);
  return (
    <DoseFlow patientId={patientId}>
      {view && <Rows {...rows} view={view} />}
    </DoseFlow>
  );
};
