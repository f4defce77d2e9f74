const METRES_PER_DEGREE = 111320;

/** A map without tiles: the area and the point, to scale, in metres from the area's centre. */
const MapSketch = ({ point, area, color, onPick }) => {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((area.lat * Math.PI) / 180);
  const east = (point.lng - area.lng) * metresPerDegreeEast;
  const south = (area.lat - point.lat) * METRES_PER_DEGREE;
  const reach = 1.3 * Math.max(area.radiusM, Math.abs(east), Math.abs(south));

  const pick = ({ clientX, clientY, currentTarget }) => {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM().inverse(),
    );
    onPick?.({ lat: area.lat - y / METRES_PER_DEGREE, lng: area.lng + x / metresPerDegreeEast });
  };

  return (
    <svg
      data-testid="map"
      width="100%"
      height="100%"
      viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`}
      onClick={pick}
    >
      <circle
        r={area.radiusM}
        fill={color}
        fillOpacity={0.12}
        stroke={color}
        vectorEffect="non-scaling-stroke"
      />
      <circle cx={east} cy={south} r={reach / 16} fill={color} />
    </svg>
  );
};

export default MapSketch;
