import { nanoid } from '@reduxjs/toolkit';

export function newId(): string {
  return nanoid(10);
}
