import { useState, type ReactElement } from 'react';
import { attempt, Refusal } from '@/shared/weaving/limits';
import { Field, type FieldProps } from './Field';

interface Props<T> extends Pick<
  FieldProps,
  'label' | 'unit' | 'hint' | 'inputMode' | 'placeholder'
> {
  saved: T;
  show: (value: T) => string;
  read: (typed: string) => T;
  onSave: (value: T) => void;
}

interface Typing<T> {
  text: string;
  /** What was saved before the field was touched. */
  before: T;
}

/**
 * Saves as you type. Typing 99999 passes through 9999, which is valid, so an entry that turns out
 * to be wrong puts back the value from before the field was touched. Leaving the field shows that
 * value again. The reason stays, or the controls below would move under the tap that left.
 */
export function SavedField<T>({ saved, show, read, onSave, ...field }: Props<T>): ReactElement {
  const [typing, setTyping] = useState<Typing<T> | null>(null);
  const [error, setError] = useState<string>();

  const change = (text: string): void => {
    const before = typing ? typing.before : saved;
    // What is shown may be rounded, so typing it again must not move the value.
    const result = text === show(before) ? before : attempt(() => read(text));
    const refused = result instanceof Refusal;
    const value = refused ? before : result;
    setTyping({ text, before });
    setError(refused ? `${result.message} It stays ${show(before) || 'empty'}.` : undefined);
    if (value !== saved) onSave(value);
  };

  return (
    <Field
      inputMode="decimal"
      {...field}
      value={typing?.text ?? show(saved)}
      error={error}
      onChangeText={change}
      onBlur={() => setTyping(null)}
    />
  );
}
