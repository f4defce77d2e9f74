import ActionCard from '../../../../components/feedback/ActionCard';
import { useOfferCards } from '../useOfferCards';

const OfferList = () =>
  useOfferCards().cards.map(card => <ActionCard key={card.key} card={card} />);

export default OfferList;
