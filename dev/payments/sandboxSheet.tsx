import type { ComponentType, ReactNode } from 'react';
import { yuan } from '../../domain/core/figures';
import { Button, Note, Sheet, Txt } from '../../src/components/ui';
import { useAction } from '../../src/hooks/data/useAction';
import type { PaymentSheetProps } from '../../src/types/payments';
import type { Ports } from '../addresses';
import { control } from '../control';
import type { SandboxOutcome } from './sandboxGateway';

const CHOICES: [SandboxOutcome, string][] = [
  ['succeed', 'Succeed'],
  ['decline', 'Decline'],
  ['hang', 'Hang for 20 minutes'],
  ['callBackTwice', 'Succeed and call back twice'],
];

export function sandboxSheet(ports: Ports): ComponentType<PaymentSheetProps> {
  return function SandboxSheet({ ticket, amount, onClose }): ReactNode {
    const answer = useAction({
      run: (outcome: SandboxOutcome) => control(ports, { pay: { ticket, outcome } }),
      onDone: onClose,
    });
    return (
      <Sheet title="Sandbox payment" onClose={onClose}>
        <Txt kind="total" centered>
          {yuan(amount)}
        </Txt>
        <Note text="No money moves. Choose what the provider does." />
        {CHOICES.map(([outcome, label]) => (
          <Button
            key={outcome}
            label={label}
            look={outcome === 'succeed' ? 'primary' : 'outline'}
            disabled={answer.pending}
            onPress={() => answer.start(outcome)}
          />
        ))}
      </Sheet>
    );
  };
}
