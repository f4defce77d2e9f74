import { useLayout } from '../../hooks/useLayout';
import Button from './Button';
import IconButton from './IconButton';

/** A secondary button that shrinks to its icon at phone width. */
const ToolButton = props =>
  useLayout().isPhone ? <IconButton raised {...props} /> : <Button kind="secondary" {...props} />;

export default ToolButton;
