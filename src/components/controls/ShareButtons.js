import { useLayout } from '../../hooks/useLayout';
import ShareButton from './ShareButton';
import ToolButton from './ToolButton';

/** A document as PDF and as CSV, for a title or filter bar. `nameOf(type)` is each file's name. */
const ShareButtons = ({ nameOf, ...source }) => {
  const { isWide } = useLayout();

  return ['pdf', 'csv'].map(type => (
    <ShareButton
      key={type}
      as={ToolButton}
      crowded={!isWide}
      format={type}
      fileName={nameOf(type)}
      {...source}
    />
  ));
};

export default ShareButtons;
