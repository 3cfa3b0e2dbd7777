import {limits, type Medicine} from '@dosewren/domain';
import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEditor} from '../../features/editor/useEditor';
import {useIsOnline} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {Banner} from '../../shared/ui/Banner';
import {Card} from '../../shared/ui/Card';
import {FormScreen} from '../../shared/ui/FormScreen';
import {Gutter} from '../../shared/ui/layout';
import {AboutCard} from './AboutCard';
import {EditorText} from './EditorText';
import {AnchorsContext} from './FieldAnchor';
import {LeaveGuard} from './LeaveGuard';
import {NextDosesCard} from './NextDosesCard';
import {SaveFooter} from './SaveFooter';
import {ConflictSheet, QuestionSheet} from './SaveSheets';
import {ScheduleCard} from './ScheduleCard';
import {SupplyCard} from './SupplyCard';
import {useScrollToError} from './useScrollToError';

type MedicineEditorProps = {
  title: string;
  view: PatientView;
  medicine?: Medicine;
};

export const MedicineEditor = ({
  title,
  view,
  medicine,
}: MedicineEditorProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {anchors, scrollRef, contentRef, scrollToFirstError} =
    useScrollToError();
  const {form, opened, question, conflict, savedId, ...editor} = useEditor(
    view,
    medicine,
  );
  const patientId = view.patient.id;
  const isAtMedicineLimit =
    view.medicines.filter(({status}) => status === 'active').length >=
    limits.activeMedicines;

  // Runs after `LeaveGuard` has unmounted, so that it cannot block this navigation.
  useEffect(() => {
    if (savedId) {
      navigation.popTo('MedicineDetail', {patientId, medicineId: savedId});
    }
  }, [navigation, patientId, savedId]);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isOffline={!isOnline}
        scrollRef={scrollRef}
        footer={
          <SaveFooter
            isSaving={editor.isSaving}
            error={editor.error}
            onSave={form.handleSubmit(editor.submitForm, scrollToFirstError)}
          />
        }
      >
        <AnchorsContext value={anchors}>
          <View ref={contentRef} collapsable={false} style={styles.cards}>
            {isAtMedicineLimit && !opened && (
              <Gutter>
                <Banner
                  tone="warning"
                  message={t('editor.full', {limit: limits.activeMedicines})}
                />
              </Gutter>
            )}
            <AboutCard medicine={opened} autoFocus={!opened && isOnline} />
            <ScheduleCard
              key={opened?.updatedAt}
              initialValues={editor.initialValues}
              today={view.today}
            />
            <NextDosesCard view={view} medicine={opened} />
            <SupplyCard isNew={!opened} />
            <Card>
              <EditorText
                multiline
                name="instructions"
                label={t('editor.instructions')}
                placeholder={t('editor.instructionsExample')}
                bounds={{max: limits.instructionsLength}}
              />
            </Card>
          </View>
        </AnchorsContext>
      </FormScreen>
      {question && (
        <QuestionSheet
          question={question}
          onConfirm={() => editor.saveMedicine(question.result)}
          onClose={editor.dismissQuestion}
        />
      )}
      {conflict && (
        <ConflictSheet medicine={conflict} onClose={editor.dismissQuestion} />
      )}
      {!savedId && <LeaveGuard />}
    </FormProvider>
  );
};

const styles = StyleSheet.create({cards: {gap: sizes.cardGap}});
