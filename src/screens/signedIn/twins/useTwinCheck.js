import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Holds back a save that would give a record the name of another, until the TwinDialog of `question` is answered.
 * `find` is a thunk that lists records by the `fields` that make up their name.
 */
export const useTwinCheck = (find, fields) => {
  const dispatch = useDispatch();
  const [twins, setTwins] = useState();
  const acceptedIds = useRef([]);

  const maySave = async (values, { id, changes }) => {
    if (!fields.some(field => field in changes)) {
      return true;
    }
    const { items } = await dispatch(
      find(Object.fromEntries(fields.map(field => [field, values[field] ?? '']))),
    );
    const others = items.filter(twin => twin.id !== id);
    const isAccepted = others.every(twin => acceptedIds.current.includes(twin.id));
    setTwins(isAccepted ? undefined : others);
    return isAccepted;
  };

  return {
    maySave,
    question: twins && {
      twins,
      onAccept: () => acceptedIds.current.push(...twins.map(twin => twin.id)),
      onClose: () => setTwins(undefined),
    },
  };
};
