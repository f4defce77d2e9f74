export const MOST_ZOOM = 6;

export const WHOLE_IMAGE = { zoom: 1, turns: 0, x: 0, y: 0 };

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/**
 * Sizes an image for a frame at a `zoom` and a number of quarter `turns`, and holds its offset
 * from the centre so that it cannot be dragged out of sight.
 */
export const placeImage = (image, frame, view) => {
  const zoom = clamp(view.zoom, 1, MOST_ZOOM);
  const [across, down] = view.turns % 2 ? [image.height, image.width] : [image.width, image.height];
  const scale = zoom * Math.min(frame.width / across, frame.height / down);
  const held = (offset, length, room) => {
    const slack = Math.max(length * scale - room, 0) / 2;
    return clamp(offset, -slack, slack);
  };

  return {
    zoom,
    turns: view.turns % 4,
    x: held(view.x, across, frame.width),
    y: held(view.y, down, frame.height),
    width: image.width * scale,
    height: image.height * scale,
  };
};

/** Zooms about the middle of the frame. */
export const zoomedBy = (view, factor) => {
  const zoom = clamp(view.zoom * factor, 1, MOST_ZOOM);
  return { ...view, zoom, x: (view.x * zoom) / view.zoom, y: (view.y * zoom) / view.zoom };
};
