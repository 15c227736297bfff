import type { Coordinate, Shape } from './geometry';

/** "17.6 59.8", with or without further numbers. */
function parseVertex(text: string): Coordinate {
  const vertex = text.trim();
  const separatorIndex = vertex.indexOf(' ');
  return [parseFloat(vertex), separatorIndex < 0 ? NaN : parseFloat(vertex.slice(separatorIndex))];
}

/**
 * One shape for each innermost pair of parentheses, so a polygon's holes are filled. Malformed
 * numbers give NaN. A general WKT library takes several times as long under an interpreter.
 */
export function parseWkt(wkt: string): Shape[] {
  const [typeName = '', ...parts] = wkt.split('(');
  const isPolygon = typeName.toUpperCase().includes('POLYGON');
  return parts
    .filter((part) => part.includes(')'))
    .map((part): Shape => {
      const pathText = part.slice(0, part.indexOf(')'));
      if (!pathText.includes(',')) return { type: 'Point', coordinates: parseVertex(pathText) };
      const path = pathText.split(',').map(parseVertex);
      return isPolygon
        ? { type: 'Polygon', coordinates: [path] }
        : { type: 'LineString', coordinates: path };
    });
}
