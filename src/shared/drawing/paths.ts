import { CELL, FLOAT_SIZE, type Floats } from './scene';

/** Every float of one colour as a single path, since each SVG node is a native view. */
export function floatsPath(floats: Floats): string {
  let path = '';
  for (let at = 0; at < floats.length; at += FLOAT_SIZE) {
    const x = floats[at];
    path += `M${x} ${floats[at + 1]}L${x + CELL.width} ${floats[at + 2]}V${floats[at + 3]}L${x} ${floats[at + 4]}Z`;
  }
  return path;
}

/** A line of light along each float, which rounds it like spun yarn. */
export function sheenPath(floats: Floats): string {
  let path = '';
  for (let at = 0; at < floats.length; at += FLOAT_SIZE) {
    const middle = floats[at] + CELL.width / 2;
    const topLean = Math.sign(floats[at + 1] - floats[at + 2]) * 2;
    const bottomLean = Math.sign(floats[at + 3] - floats[at + 4]) * 2;
    const top = (floats[at + 1] + floats[at + 2]) / 2 + 1;
    const bottom = (floats[at + 3] + floats[at + 4]) / 2 - 1;
    path += `M${middle + topLean} ${top}L${middle + bottomLean} ${bottom}`;
  }
  return path;
}
