// The first match wins: "hay fever" is an allergy, and "eye and skin care" is about skin.
const TOPICS = {
  allergy: /allerg|hay ?fever|antihistamin/i,
  pain: /\bpain|douleur|analg[eé]si|antalgi/i,
  cold: /\b(colds?|flu|toux)\b|cough|fever|rhume|grippe|fièvre/i,
  breathing: /breath|respira|asthm/i,
  digestion: /digest|stomach|heartburn|gastro|estomac/i,
  heart: /heart|cardi|c(œ|oe)ur|tension|blood pressure/i,
  diabetes: /diab[eéè]t/i,
  infections: /infecti|antibio|malaria|palud/i,
  hormones: /hormon|thyro|contracep/i,
  sleep: /sleep|sommeil/i,
  skin: /skin|peau\b|derm|beaut/i,
  eyes: /\beyes?\b|yeux|opht/i,
  teeth: /\bdent|teeth|bucc/i,
  children: /bab(y|ies)|child|bébé|enfant/i,
  vitamins: /vitamin|suppl[eé]ment|complément/i,
  firstAid: /first aid|wound|dressing|premiers s|pansement/i,
};

/** What a pharmacy's own name for a category is about, in English or French, if that can be told. */
export const topicOf = category =>
  Object.keys(TOPICS).find(topic => TOPICS[topic].test(category ?? ''));
