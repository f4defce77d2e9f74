import ClaimScreen from './ClaimScreen';
import InsurerScreen from './InsurerScreen';
import InsurersScreen from './InsurersScreen';

export default { Insurers: InsurersScreen, Insurer: InsurerScreen, Claim: ClaimScreen };
