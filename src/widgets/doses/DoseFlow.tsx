import type {Dose} from '@dosewren/domain';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {getIntakeWarnings} from '../../features/doses/getIntakeWarnings';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {createRecorder} from './createRecorder';
import {DoseActionsContext, type DoseActions} from './doseActions';
import {DoseSheet} from './DoseSheet';
import {IntakeSheet} from './IntakeSheet';
import {TapGuardContext, useTapGuard} from './tapGuard';
import {WarningSheet, type Question} from './WarningSheet';

type OpenSheet = {kind: 'details' | 'intake'; dose: Dose};

type DoseFlowProps = {
  patientId: string;
  /** If false, the outcome for one dose is only announced to screen readers. */
  showsSingleDoseToasts?: boolean;
  children: ReactNode;
};

/** Provides `DoseActions` to `children` and renders the sheets that they open. */
export const DoseFlow = ({
  patientId,
  showsSingleDoseToasts = true,
  children,
}: DoseFlowProps): ReactElement => {
  const runtime = useRuntime();
  const {isRaised, raise} = useTapGuard();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);

  const actions = useMemo((): DoseActions => {
    const {clock, haptics} = runtime.services;
    const closeSheetsAndGuard = (): Promise<void> => {
      setQuestion(null);
      setSheet(null);
      return raise();
    };
    const recorder = createRecorder(
      runtime,
      patientId,
      closeSheetsAndGuard,
      showsSingleDoseToasts,
    );
    return {
      ...recorder,
      take: (doses, intake) => {
        const record = (): void => recorder.take(doses, intake);
        const warnings = doses.flatMap(dose =>
          getIntakeWarnings(
            runtime.views,
            patientId,
            dose,
            intake ?? {takenAt: clock.now(), amount: dose.amount},
          ),
        );
        if (warnings.length === 0) {
          record();
          return;
        }
        haptics.play('warning');
        setQuestion({warnings, onConfirm: record});
        void raise();
      },
      showDetails: dose => setSheet({kind: 'details', dose}),
      chooseIntake: dose => setSheet({kind: 'intake', dose}),
    };
  }, [runtime, patientId, raise, showsSingleDoseToasts]);

  const sheetProps = {actions, onClose: () => setSheet(null)};
  return (
    <DoseActionsContext value={actions}>
      <TapGuardContext value={isRaised}>{children}</TapGuardContext>
      {sheet?.kind === 'details' && (
        <DoseSheet {...sheetProps} patientId={patientId} dose={sheet.dose} />
      )}
      {sheet?.kind === 'intake' && (
        <IntakeSheet {...sheetProps} dose={sheet.dose} />
      )}
      {question && (
        <WarningSheet
          {...question}
          disabled={isRaised}
          onClose={() => setQuestion(null)}
        />
      )}
    </DoseActionsContext>
  );
};
