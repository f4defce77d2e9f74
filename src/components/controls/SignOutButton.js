import { useDispatch, useSelector } from 'react-redux';
import { useSession } from '../../hooks/useSession';
import { sendQueue } from '../../redux/queueActions';
import { countSalesWithMoney, countUnfinishedSales } from '../../redux/slices/tillSlice';
import GuardedSignOut from './GuardedSignOut';

/** Signs out whoever's session is open. */
const SignOutButton = ({ kind = 'secondary' }) => {
  const dispatch = useDispatch();
  const { signOut } = useSession();
  const unfinishedSales = useSelector(countUnfinishedSales);
  const salesWithMoney = useSelector(countSalesWithMoney);

  return (
    <GuardedSignOut
      {...{ kind, unfinishedSales, salesWithMoney }}
      sendUnsent={() => dispatch(sendQueue())}
      onSignOut={signOut}
    />
  );
};

export default SignOutButton;
