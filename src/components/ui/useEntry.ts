import { useState } from 'react';
import { attempt, Refusal } from '@/shared/weaving/limits';

interface Entry<T> {
  field: { value: string; error?: string; onChangeText: (text: string) => void };
  value: T | undefined;
  /** Gives the value, or shows why there is none. */
  submit: () => T | undefined;
}

/** A field of a form. It keeps quiet about half-typed text until the form is first submitted. */
export function useEntry<T>(initial: string, read: (typed: string) => T): Entry<T> {
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const result = attempt(() => read(text));
  const value = result instanceof Refusal ? undefined : result;
  const error = submitted && result instanceof Refusal ? result.message : undefined;
  return {
    field: { value: text, error, onChangeText: setText },
    value,
    submit() {
      setSubmitted(true);
      return value;
    },
  };
}
