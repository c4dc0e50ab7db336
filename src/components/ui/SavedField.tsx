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
  /** What was saved before this run of keystrokes. */
  before: T;
  running: boolean;
  error?: string;
}

const oneKeyApart = (a: string, b: string): boolean => a.slice(0, -1) === b || b.slice(0, -1) === a;

/**
 * Saves as you type. Typing 99999 passes through 9999, which is valid, so an entry that turns out
 * to be wrong puts back the value from before it was begun.
 */
export function SavedField<T>({ saved, show, read, onSave, ...field }: Props<T>): ReactElement {
  const [typing, setTyping] = useState<Typing<T> | null>(null);

  const change = (text: string): void => {
    const before = typing?.running && oneKeyApart(typing.text, text) ? typing.before : saved;
    const result = attempt(() => read(text));
    const refused = result instanceof Refusal;
    const value = refused ? before : result;
    setTyping({ text, before, running: true, error: refused ? result.message : undefined });
    if (value !== saved) onSave(value);
  };

  return (
    <Field
      inputMode="decimal"
      {...field}
      value={typing?.text ?? show(saved)}
      error={typing?.error}
      onChangeText={change}
      onBlur={() => setTyping((old) => (old?.error ? { ...old, running: false } : null))}
    />
  );
}
