import { ActionCard } from '../../../../components';
import { useOfferCards } from '../useOfferCards';

const OfferList = () =>
  useOfferCards().cards.map(card => <ActionCard key={card.key} card={card} />);

export default OfferList;
