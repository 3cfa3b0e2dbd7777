import type {CareLink} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEndCareLink} from '../../features/care/useCareMutations';
import {Button} from '../../shared/ui/Button';
import {showToast} from '../../shared/ui/toasts/showToast';
import {ChangeSheet} from '../medicines/ChangeSheet';

type EndLinkButtonProps = {
  link: CareLink;
  /** The role of `link.person`. */
  personRole: 'caretaker' | 'patient';
};

type EndLinkSheetProps = EndLinkButtonProps & {onClose: () => void};

const EndLinkSheet = ({
  link,
  personRole,
  onClose,
}: EndLinkSheetProps): ReactElement => {
  const {t} = useTranslation();
  const {name} = link.person;
  const endLink = useEndCareLink(link.id, () =>
    showToast({message: t(`care.endLink.${personRole}.done`, {name})}),
  );
  return (
    <ChangeSheet
      danger
      title={t(`care.endLink.${personRole}.title`, {name})}
      message={t(`care.endLink.${personRole}.message`)}
      confirmLabel={t(`care.endLink.${personRole}.action`)}
      request={endLink}
      onConfirm={endLink.mutate}
      onClose={onClose}
    />
  );
};

/** Remove (a caretaker) or Unlink (a patient), with its confirmation sheet. */
export const EndLinkButton = ({
  link,
  personRole,
}: EndLinkButtonProps): ReactElement => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t(`care.endLink.${personRole}.actionLabel`, {
          name: link.person.name,
        })}
        title={t(`care.endLink.${personRole}.action`)}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <EndLinkSheet
          link={link}
          personRole={personRole}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The negative margin aligns the label with the card's padding.
  button: {marginLeft: 'auto', marginRight: -12},
});
