import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../controls/Button';
import Row from '../layout/Row';

/** Keeps a Form's rarer fields behind a link. They show by themselves if `isOpen`, or if one of `fields` has an error. */
const Unfold = ({ label, fields = [], isOpen, children }) => {
  const { errors } = useFormState();
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && (isOpen || fields.some(field => errors[field]))) {
    setUnfolded(true);
  }

  return isUnfolded ? (
    children
  ) : (
    <Row>
      <Button
        kind="link"
        icon="chevron-down"
        label={label}
        aria-expanded={false}
        onPress={() => setUnfolded(true)}
      />
    </Row>
  );
};

export default Unfold;
