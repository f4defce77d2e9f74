import { topicOf } from '@ambervial/domain/products/topicOf';
import { isPackOfPens, unitOfForm } from '@ambervial/domain/regimens/forms';
import { looksOf } from '../../../components/regimens/medicineLooks';

const TOPIC_LOOKS = {
  allergy: { icon: 'flower-pollen', tone: 'good' },
  pain: { icon: 'head-flash', tone: 'danger' },
  cold: { icon: 'thermometer', tone: 'info' },
  breathing: { icon: 'lungs', tone: 'info' },
  digestion: { icon: 'stomach', tone: 'purple' },
  heart: { icon: 'heart-pulse', tone: 'danger' },
  diabetes: { icon: 'diabetes', tone: 'info' },
  infections: { icon: 'bacteria', tone: 'purple' },
  hormones: { icon: 'molecule', tone: 'brand' },
  sleep: { icon: 'weather-night', tone: 'purple' },
  skin: { icon: 'lotion', tone: 'good' },
  eyes: { icon: 'eye', tone: 'info' },
  teeth: { icon: 'tooth', tone: 'info' },
  children: { icon: 'teddy-bear', tone: 'brand' },
  vitamins: { icon: 'fruit-citrus', tone: 'brand' },
  firstAid: { icon: 'bandage', tone: 'caution' },
};

const TONES = ['brand', 'info', 'good', 'purple', 'danger'];

const toneOfName = name =>
  TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];

export const categoryLooks = category =>
  TOPIC_LOOKS[topicOf(category)] ?? { icon: 'medical-bag', tone: toneOfName(category ?? '') };

/** The `{icon, tone}` of a product without a photo: its category's, with the icon of its form if that is known. */
export const productLooks = ({ form, category }) => {
  const unit = unitOfForm(form);
  const isKnownForm = unit !== 'unit' || isPackOfPens(form);
  return { ...categoryLooks(category), ...(isKnownForm && { icon: looksOf({ unit }).icon }) };
};
