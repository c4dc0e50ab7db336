/**
 * Reads a drawn band off the screen, bottom row first: the fill at each cell's centre, and the
 * way that the thread under that point leans.
 */
export function stitchesIn(image, cards, rows, palette) {
  const hexes = palette.map(({ hex }) => hex);
  return image.evaluate(
    (element, { cards, rows, hexes }) => {
      const box = element.getBoundingClientRect();
      const [width, height] = [box.width / cards, box.height / rows];
      const paths = [...element.querySelectorAll('path')].filter((path) =>
        hexes.includes(path.getAttribute('fill')),
      );
      const stitchAt = (x, y) => {
        for (const path of paths) {
          const strip = path.ownerSVGElement.getBoundingClientRect();
          if (y < strip.top || y > strip.bottom) continue;
          const point = new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse());
          for (const float of path.getAttribute('d').split('Z').slice(0, -1)) {
            const [left, topLeft, right, topRight, bottomRight, , bottomLeft] = float
              .match(/-?\d+/g)
              .map(Number);
            const [top, bottom] = [(topLeft + topRight) / 2, (bottomLeft + bottomRight) / 2];
            if (point.x < left || point.x > right || point.y < top || point.y > bottom) continue;
            // A float over several picks changes its lean at each of them.
            const picksDown = Math.floor((point.y - top) / Math.abs(topLeft - topRight));
            const rises = topLeft > topRight === (picksDown % 2 === 0);
            return [hexes.indexOf(path.getAttribute('fill')), rises ? '/' : '\\'];
          }
        }
        return ['?', '?'];
      };
      return Array.from({ length: rows }, (_, row) => {
        const stitches = Array.from({ length: cards }, (_, card) =>
          stitchAt(box.left + (card + 0.5) * width, box.bottom - (row + 0.5) * height),
        );
        return {
          colours: stitches.map(([colour]) => colour).join(''),
          angles: stitches.map(([, angle]) => angle).join(''),
        };
      });
    },
    { cards, rows, hexes },
  );
}
