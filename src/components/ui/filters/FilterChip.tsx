import { useState, type ReactNode } from 'react';
import { useLocale } from '../../../hooks/useLocale';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../sheets/Sheet';
import { Inline } from '../Stack';

export interface FilterChipProps {
  title: string;
  /** What is chosen, or empty. */
  summary: string;
  /** The words on the closing button, such as the live count of results. */
  doneLabel?: string;
  onClear: () => void;
  tall?: boolean;
  children: ReactNode;
}

/** A chip that opens a filter's sheet. Choices in the sheet apply at once. */
export function FilterChip({
  title,
  summary,
  doneLabel,
  onClear,
  tall,
  children,
}: FilterChipProps): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const clear = (): void => {
    close();
    onClear();
  };
  return (
    <>
      <Chip opens label={summary || title} active={summary !== ''} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} tall={tall} onClose={close}>
          {children}
          <Inline>
            <Button look="outline" label={t('common.anyValue')} onPress={clear} />
            <Button grow label={doneLabel ?? t('common.done')} onPress={close} />
          </Inline>
        </Sheet>
      )}
    </>
  );
}
