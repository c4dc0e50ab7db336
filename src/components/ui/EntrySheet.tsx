import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Sheet } from './Sheet';
import { useEntry } from './useEntry';

interface Props<T> extends Pick<FieldProps, 'label' | 'hint' | 'inputMode'> {
  title: string;
  initial: string;
  read: (typed: string) => T;
  confirm: string;
  onConfirm: (value: T) => void;
  onCancel?: () => void;
  /** Under the field. */
  children?: ReactNode;
}

/** Asks for one name or one number. */
export function EntrySheet<T>(props: Props<T>): ReactElement {
  const { title, initial, read, confirm, onConfirm, onCancel, children, ...field } = props;
  const entry = useEntry(initial, read);
  const submit = (): void => {
    const value = entry.submit();
    if (value !== undefined) onConfirm(value);
  };
  return (
    <Sheet
      hasFields
      title={title}
      onCancel={onCancel}
      action={<Button kind="primary" title={confirm} onPress={submit} />}
    >
      <Field {...field} {...entry.field} autoFocus selectTextOnFocus onSubmitEditing={submit} />
      {children}
    </Sheet>
  );
}
