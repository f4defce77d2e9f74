import { productLabel } from '@ambervial/domain/products/productLabel';
import { findPage } from '../../../db/findPage.js';
import { Notice } from '../../../db/models/index.js';

/** What to include with a notice for `detailsOf` and `describeNotice`. */
export const noticeDetails = [
  { association: 'product', attributes: ['name', 'strength'] },
  { association: 'branch', include: [{ association: 'tenant', attributes: ['publicName'] }] },
  { association: 'recall' },
];

export const detailsOf = notice => {
  const { id, profileId, kind, at, readAt, dismissedAt, productId, recallId, branchId } = notice;
  const { product, recall, branch } = notice;
  return {
    id,
    profileId,
    kind,
    at,
    readAt,
    dismissedAt,
    productId,
    name: product.name,
    strength: product.strength,
    recallId,
    batchNo: recall && recall.batchNo,
    reason: recall && recall.reason,
    liftedAt: recall && recall.liftedAt,
    liftReason: recall && recall.liftReason,
    branchId,
    pharmacyName: branch.tenant.publicName,
    branchName: branch.name,
    address: branch.address,
    phone: branch.phone,
    hours: branch.hours,
  };
};

/** A notice with its title and message, in the language of `t`. */
export const describeNotice = (notice, t) => {
  const details = { ...detailsOf(notice), productName: productLabel(notice.product) };
  return {
    ...details,
    title: t(`recalls.notice.${notice.kind}.title`, details),
    message: t(`recalls.notice.${notice.kind}.message`, details),
  };
};

export const listNotices = async (person, { open, ...page }, t) => {
  const { items, nextCursor } = await findPage(
    Notice.ofPerson(person),
    {
      include: noticeDetails,
      where: open && { dismissedAt: null, outdated: false },
      order: ['at', 'id'],
      descending: true,
    },
    page,
  );
  return { items: items.map(notice => describeNotice(notice, t)), nextCursor };
};
