/** The icon of each unit's form, and its colour until the person picks one. */
const FORM_LOOKS = {
  tablet: { icon: 'pill-multiple', color: 'orange' },
  capsule: { icon: 'pill', color: 'green' },
  ml: { icon: 'bottle-tonic-plus', color: 'yellow' },
  puff: { icon: 'lungs', color: 'blue' },
  spray: { icon: 'spray', color: 'green' },
  drop: { icon: 'eyedropper', color: 'purple' },
  sachet: { icon: 'cup-water', color: 'yellow' },
  patch: { icon: 'bandage', color: 'grey' },
  application: { icon: 'lotion', color: 'purple' },
  injection: { icon: 'needle', color: 'red' },
  unit: { icon: 'needle', color: 'blue' },
};

const TONE_OF_COLOR = {
  orange: 'brand',
  yellow: 'yellow',
  red: 'danger',
  purple: 'purple',
  blue: 'info',
  green: 'good',
  grey: 'muted',
};

/** The `{icon, tone}` that a medicine is known by. For a product, the unit is `unitOfForm(form)`. */
export const looksOf = ({ unit, color }) => ({
  icon: FORM_LOOKS[unit].icon,
  tone: TONE_OF_COLOR[color ?? FORM_LOOKS[unit].color],
});
