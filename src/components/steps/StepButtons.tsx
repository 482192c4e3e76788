import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActionOf, Step, Tracked } from '../../../domain/core/stateTable';
import { space } from '../../constants/theme';
import { useStep } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { Button, Inline } from '../ui';
import { ReasonSheet, type ReasonSheetProps } from './ReasonSheet';
import type { StepButton, ViewProps } from './stepsView';

export interface StepButtonsProps<Doc extends Tracked> extends ViewProps<Doc> {
  /** All or some of what `useOpenSteps` gives. */
  steps: readonly Step<Doc>[];
  /** Actions that open a form of their own. */
  own?: Partial<Record<ActionOf<Doc>, () => void>>;
}

function ButtonRow<Doc extends Tracked>({
  view,
  doc,
  steps,
  own,
}: StepButtonsProps<Doc>): ReactNode {
  const { t } = useLocale();
  const sending = useStep(view);
  const [pressed, setPressed] = useState('');
  const [asking, setAsking] =
    useState<Pick<ReasonSheetProps, 'request' | 'button' | 'withPhotos'>>();

  // The request names the version on show at the tap, whatever arrives while a sheet is open.
  const press = ({ action, needs }: Step<Doc>, button: StepButton): void => {
    const request = { id: doc.id, action, seen: doc.version };
    const onConfirm = (): void => sending.start(request);
    setPressed(action);
    if (needs) setAsking({ request, button, withPhotos: needs === 'evidence' });
    else if (!button.warning) onConfirm();
    else
      askFirst({
        title: t(button.label),
        text: t(button.warning),
        action: t(button.label),
        destructive: button.look === 'refusal',
        onConfirm,
      });
  };

  return (
    <Inline wrap style={styles.buttons}>
      {steps.map(step => {
        const button = view.buttons[step.action];
        return (
          button && (
            <Button
              key={step.action}
              grow
              look={button.look}
              label={t(button.label)}
              busy={sending.pending && pressed === step.action}
              disabled={sending.pending}
              onPress={own?.[step.action] ?? (() => press(step, button))}
            />
          )
        );
      })}
      {asking?.request.seen === doc.version && (
        <ReasonSheet call={view} {...asking} onClose={() => setAsking(undefined)} />
      )}
    </Inline>
  );
}

export function StepButtons<Doc extends Tracked>(props: StepButtonsProps<Doc>): ReactNode {
  return props.steps.length > 0 && <ButtonRow {...props} />;
}

const styles = StyleSheet.create({ buttons: { rowGap: space.sm } });
