/** Matches an accessible name, which may go on after a comma. A pattern is taken as it is. */
export const whole = (name) =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,|$)`)
    : name;
