import type { ReactNode } from 'react';
import { MAX_EVIDENCE_PHOTOS, type StepRequest } from '../../../domain/core/stateTable';
import { useGroundsForm, type StepCall } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import { PhotoField } from '../media/PhotoField';
import { Sheet, SubmitButton, TextField, Txt } from '../ui';
import type { StepButton } from './stepsView';

export interface ReasonSheetProps {
  call: StepCall;
  request: StepRequest;
  button: StepButton;
  withPhotos: boolean;
  onClose: () => void;
}

function Grounds({ call, request, button, withPhotos, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useLocale();
  const form = useGroundsForm(call, request, onClose);
  return (
    <>
      {button.warning && <Txt ink="soft">{t(button.warning)}</Txt>}
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t(button.field ?? 'steps.reason')}
      />
      {withPhotos && (
        <PhotoField
          control={form.control}
          name="photoUrls"
          use="private"
          max={MAX_EVIDENCE_PHOTOS}
          label={t('media.photos')}
          hint={t('steps.photosPrivate')}
        />
      )}
      <SubmitButton
        form={form}
        look={button.look === 'refusal' ? 'danger' : 'primary'}
        label={t(button.label)}
      />
    </>
  );
}

export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet tall title={t(props.button.label)} onClose={props.onClose}>
      <Grounds {...props} />
    </Sheet>
  );
}
